import { numberToBytesBE } from '@noble/curves/utils';
import { hex } from '@scure/base';

import { TOKEN_ISSUER_KEY } from '../../simulator/ledger/identityKeys';
import type { TokenTransactionRecord } from '../../simulator/ledger/records';
import { decodeBech32m } from '../../simulator/spark/address';
import { callSimulator } from './session';
import type { SdkParams, SdkResult, Session } from './session';
import { parseAddress } from './transfers';

const NETWORK_REGTEST = 2;
const TOKEN_TRANSACTION_FINALIZED = 2;
const DEFAULT_PAGE_SIZE = 50;

type QueryResponse = SdkResult<'queryTokenTransactionsWithFilters'>;
type TokenIdentifier = SdkParams<'transferTokens'>['tokenIdentifier'];

function buildSdkTokenTransaction(
  record: TokenTransactionRecord,
): QueryResponse['tokenTransactionsWithStatus'][number] {
  const tokenIdentifier = decodeBech32m(record.tokenIdentifier).payload;
  const outputsToSpend = record.inputs.map(({ transactionHash, index }) => ({
    prevTokenTransactionHash: hex.decode(transactionHash),
    prevTokenTransactionVout: index,
  }));
  return {
    tokenTransactionHash: hex.decode(record.hash),
    status: TOKEN_TRANSACTION_FINALIZED,
    confirmationMetadata: undefined,
    tokenTransaction: {
      version: 3,
      tokenInputs:
        outputsToSpend.length > 0
          ? { $case: 'transferInput', transferInput: { outputsToSpend } }
          : {
              $case: 'mintInput',
              mintInput: { issuerPublicKey: hex.decode(TOKEN_ISSUER_KEY), tokenIdentifier },
            },
      tokenOutputs: record.outputs.map(({ id, ownerKey, amount }) => ({
        id,
        ownerPublicKey: hex.decode(ownerKey),
        tokenIdentifier,
        tokenAmount: numberToBytesBE(amount, 16),
      })),
      sparkOperatorIdentityPublicKeys: [],
      expiryTime: undefined,
      network: NETWORK_REGTEST,
      clientCreatedTimestamp: new Date(record.createdAtMs),
      invoiceAttachments: record.sparkInvoice ? [{ sparkInvoice: record.sparkInvoice }] : [],
    },
  };
}

export async function getBalance(session: Session): Promise<SdkResult<'getBalance'>> {
  const { satsBalance, tokens } = await callSimulator(session, 'getBalance');
  const tokenBalances: SdkResult<'getBalance'>['tokenBalances'] = new Map();
  for (const { tokenIdentifier, ...balances } of tokens) {
    // Every token claims the same name, so only the identifier tells them apart.
    const tokenMetadata = {
      rawTokenIdentifier: decodeBech32m(tokenIdentifier).payload,
      tokenPublicKey: TOKEN_ISSUER_KEY,
      tokenName: 'USDB',
      tokenTicker: 'USDB',
      decimals: 6,
      maxSupply: 0n,
    };
    tokenBalances.set(tokenIdentifier as TokenIdentifier, { ...balances, tokenMetadata });
  }
  return { balance: satsBalance.available, satsBalance, tokenBalances };
}

export async function queryTokenTransactionsByTxHashes(
  session: Session,
  hashes: string[],
): Promise<QueryResponse> {
  const records = await callSimulator(session, 'queryTokenTransactionsByTxHashes', { hashes });
  return {
    tokenTransactionsWithStatus: records.map(buildSdkTokenTransaction),
    offset: -1,
    pageResponse: undefined,
  };
}

export async function queryTokenTransactionsWithFilters(
  session: Session,
  params: SdkParams<'queryTokenTransactionsWithFilters'>,
): Promise<QueryResponse> {
  const {
    sparkAddresses = [],
    tokenIdentifiers = [],
    pageSize = DEFAULT_PAGE_SIZE,
    cursor,
  } = params;
  const ownerKeys = sparkAddresses.map((address) => parseAddress(session, address).identityKey);
  const query = { ownerKeys, tokenIdentifiers, pageSize, cursor, direction: params.direction };
  const page = await callSimulator(session, 'queryTokenTransactionsWithFilters', query);
  const { transactions, ...pageResponse } = page;
  return {
    tokenTransactionsWithStatus: transactions.map(buildSdkTokenTransaction),
    offset: 0,
    pageResponse,
  };
}
