// Exposes the app's Spark SDK and an independent BOLT11 encoder to the Python tests.
// Reads one JSON call from each line of standard input, and prints its result as one line.
import { createInterface } from 'node:readline';

import { getSparkFrost, recoverSecret, validateShare, WalletConfig } from '@buildonspark/spark-sdk';
import { SecretShare, SparkServiceDefinition } from '@buildonspark/spark-sdk/proto/spark';
import bolt11 from 'bolt11';

const NODE_KEY = '01'.repeat(32);
const STORE_METHOD = SparkServiceDefinition.methods.store_preimage_share_v2;

const decodeHex = (text) => Buffer.from(text, 'hex');
const encodeHex = (bytes) => Buffer.from(bytes).toString('hex');

function getConfiguration({ network }) {
  return WalletConfig[network];
}

function getStoreMethodPath() {
  return `/${SparkServiceDefinition.fullName}/${STORE_METHOD.name}`;
}

function encodeInvoice({ currency, amountSats, paymentHash, descriptionHash, extraTags = [] }) {
  const invoice = bolt11.encode({
    network: { bech32: currency, pubKeyHash: 0x6f, scriptHash: 0xc4, validWitnessVersions: [0] },
    satoshis: amountSats,
    tags: [
      { tagName: 'payment_secret', data: '02'.repeat(32) },
      { tagName: 'payment_hash', data: paymentHash },
      { tagName: 'purpose_commit_hash', data: descriptionHash },
      ...extraTags,
    ],
  });
  return bolt11.sign(invoice, NODE_KEY).paymentRequest;
}

/** Does what the operators do, and recovers the preimage from every pair of shares. */
async function decodeStoreRequest({ requestHex, operatorSecrets }) {
  const request = STORE_METHOD.requestType.decode(decodeHex(requestHex));
  const shares = [];
  for (const { id, identifier } of Object.values(WalletConfig.REGTEST.signingOperators)) {
    const ciphertext = request.encryptedPreimageShares[identifier];
    const plaintext = await getSparkFrost().decryptEcies(
      ciphertext,
      decodeHex(operatorSecrets[id]),
    );
    const { secretShare, proofs } = SecretShare.decode(plaintext);
    const share = { share: secretShare, proofs, index: id + 1, threshold: request.threshold };
    await validateShare(share);
    shares.push(share);
  }
  const pairs = shares.map((omitted) => shares.filter((share) => share !== omitted));
  return {
    invoice: request.invoiceString,
    paymentHash: encodeHex(request.paymentHash),
    receiverKey: encodeHex(request.userIdentityPublicKey),
    preimages: (await Promise.all(pairs.map(recoverSecret))).map(encodeHex),
  };
}

const functions = { getConfiguration, getStoreMethodPath, encodeInvoice, decodeStoreRequest };

for await (const line of createInterface({ input: process.stdin })) {
  const { name, parameters } = JSON.parse(line);
  console.log(JSON.stringify(await functions[name](parameters)));
}
