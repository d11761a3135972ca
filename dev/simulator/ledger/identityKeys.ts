/** The service provider, which is the counterparty of every Lightning transfer. */
export const PROVIDER_KEY = '033b57ee345699d1308ab014b8fb5cdb8e5cd7d4a057e9019bdd9feffc8eeaefc6';

/** The sender of top-ups and of funds from the control API. */
export const FAUCET_KEY = '03b5a30f52ff70c4a5e859fafd98b07e55147efaf12a7d14cdc62ea67882ce9fbe';

/** The sender of swap deliveries and refunds. */
export const ORCHESTRA_KEY = '0255f2c0420e24ac30c87b420f76cbca62f60c93f7fa605fda1531410014c0e86d';

export const TOKEN_ISSUER_KEY =
  '03f2d7ee8d51d1edd9f1cca851c5dd35db0bf0f358a48bb48ba9affb00be97c768';
