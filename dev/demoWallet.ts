/** A public BIP-39 test vector. Anyone can spend from it, so it must never hold real funds. */
export const DEMO_PHRASE =
  'legal winner thank year wave sausage worth useful legal winner thank yellow';

/** The address of `DEMO_PHRASE` on regtest, account 0. */
export const DEMO_SPARK_ADDRESS =
  'sparkrt1pgss9hl8n9t387qxx0mmy2mhghayx622asq2qazvg093330mftkj5m7lyy9kgz';
