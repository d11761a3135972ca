import { defineForm, DOLLARS } from './controlForm';

export const priceForm = defineForm({
  title: 'Bitcoin price',
  submitLabel: 'Set price',
  fields: { price: { label: 'Dollars for 1 BTC', defaultValue: '65000.12', format: DOLLARS } },
  submit: ({ price }, { simulator }) => simulator.setPrice({ price }),
});

export const faultForm = defineForm({
  title: 'Wallet network fault',
  submitLabel: 'Apply',
  fields: {
    kind: {
      label: 'Fault',
      options: {
        none: 'None',
        slow: 'Slow',
        unreachable: 'Unreachable',
        refused: 'Refused',
        response_lost: 'Response lost',
        interrupted_send: 'Send interrupted',
        late_history: 'History late',
        swap_stall: 'Conversion stalls',
        swap_refund: 'Conversion refunded',
      },
    },
    operation: {
      label: 'Affects',
      options: {
        all: 'Every request',
        payLightningInvoice: 'Lightning payments',
        transfer: 'Bitcoin transfers',
        transferTokens: 'Digital Cash transfers',
        'orchestra.quote': 'Conversion quotes',
      },
    },
  },
  async submit({ kind, operation }, { simulator, getWallet }) {
    await simulator.clearFaults();
    if (kind === 'none') return;
    await simulator.injectFault({
      wallet: getWallet(),
      kind,
      operation: operation === 'all' ? undefined : operation,
    });
  },
});
