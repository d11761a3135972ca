// @noble/hashes and the Spark SDK capture `crypto` when they load, so entry points import this first.
import 'react-native-get-random-values';

import { Buffer } from 'buffer';

// Without a global Buffer, bip39 reports every phrase as invalid.
globalThis.Buffer ??= Buffer;
