import type { LightningAddressService } from '../addresses/lightningAddressService';
import type { ApiClient } from '../api/apiClient';
import type { FavouriteService } from '../favourites/favouriteService';
import type { LnurlClient } from '../lnurl/lnurlClient';
import type { ObservableValue } from '../observableStore';
import type { ConversionQuoter } from '../payments/conversionQuoter';
import type { PayeeResolver } from '../payments/payeeResolver';
import type { PaymentQuoter } from '../payments/paymentQuoter';
import type { QuoteExecutor } from '../payments/quoteExecutor';
import type { PriceService } from '../prices/priceService';
import type { InvoiceService } from '../spark/invoiceService';
import type { RecordStore } from '../storage/recordStore';
import type { CardService } from '../top-ups/cardService';
import type { DepositService } from '../top-ups/depositService';
import type { WalletSnapshot } from './walletState';
import type { WalletSync } from './walletSync';

/** Everything that an unlocked wallet can do. Nothing in it outlives `close`. */
export interface WalletServices {
  sparkAddress: string;
  snapshot: ObservableValue<WalletSnapshot>;
  sync: WalletSync;
  payeeResolver: PayeeResolver;
  paymentQuoter: PaymentQuoter;
  conversionQuoter: ConversionQuoter;
  quoteExecutor: QuoteExecutor;
  invoices: InvoiceService;
  lightningAddress: LightningAddressService;
  favourites: FavouriteService;
  prices: PriceService;
  cards: CardService;
  deposits: DepositService;
  lnurl: LnurlClient;
  api: ApiClient;
  /** This wallet's local records. */
  store: RecordStore;
  /** An empty `text` removes the note. */
  saveNote: (transactionId: string, text: string) => Promise<void>;
  /** Never waits for the network, and never rejects. */
  close: () => Promise<void>;
}
