import type { DeviceState } from '../fakes/device/deviceState';
import { buildNfcTag } from '../fakes/device/fakeNfcReader';
import { defineForm, INTEGER, type ControlContext } from './controlForm';

const medium = {
  label: 'Present as',
  options: {
    camera: 'QR code for the camera',
    nfc: 'NFC tag',
    clipboard: 'Clipboard text',
    photo: 'QR code in a photo',
    link: 'Link that opens the app',
    page: 'QR code for a real phone',
  },
};

type Medium = keyof typeof medium.options;

async function presentCode(code: string, via: Medium, context: ControlContext): Promise<string> {
  if (via === 'page') return code;
  const uri = code.includes(':') ? code : `lightning:${code}`;
  const changesByMedium = {
    camera: { qrCode: code },
    nfc: { nfcTag: buildNfcTag(uri) },
    clipboard: { clipboardText: code },
    photo: { photo: { status: 'found', text: code } },
    link: { incomingUrl: uri },
  } satisfies Record<string, Partial<DeviceState>>;
  await context.updateDevice(changesByMedium[via]);
  return code;
}

export const invoiceForm = defineForm({
  title: "Present a merchant's invoice",
  submitLabel: 'Present',
  fields: {
    sats: { label: 'Sats', defaultValue: '7692', placeholder: 'Any amount', format: INTEGER },
    memo: { label: 'Note', defaultValue: 'Flat white', placeholder: 'None' },
    outcome: {
      label: 'Its payment',
      options: { succeed: 'Succeeds', fail: 'Fails', hold: 'Stays pending' },
    },
    medium,
  },
  async submit({ sats, memo, outcome, medium }, context) {
    const amountSats = BigInt(sats) || undefined;
    const invoice = await context.simulator.createInvoice({ amountSats, memo, outcome });
    return presentCode(invoice, medium, context);
  },
});

export const textForm = defineForm({
  title: 'Present an address or any text',
  submitLabel: 'Present',
  fields: { text: { label: 'Text', defaultValue: 'cafe@example.com' }, medium },
  submit: ({ text, medium }, context) => presentCode(text, medium, context),
});

export const voucherForm = defineForm({
  title: 'Present a voucher',
  submitLabel: 'Present',
  fields: { sats: { label: 'Sats', defaultValue: '5000', format: INTEGER }, medium },
  async submit({ sats, medium }, context) {
    const { lnurl } = await context.simulator.createVoucher({ maxSats: BigInt(sats) });
    return presentCode(lnurl, medium, context);
  },
});

export const pendingPaymentForm = defineForm({
  title: 'Finish a pending payment',
  submitLabel: 'Finish',
  fields: {
    invoice: { label: 'Invoice' },
    outcome: { label: 'Its payment', options: { succeed: 'Succeeds', fail: 'Fails' } },
  },
  submit: ({ invoice, outcome }, { simulator }) =>
    simulator.releaseInvoice({ invoice: invoice.trim(), outcome }),
});
