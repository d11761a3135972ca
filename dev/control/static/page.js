const REFRESH_INTERVAL_MS = 1000;

let deviceInForms;

/** Returns the selected item. The first option follows whichever item is the most recent. */
function updateSelect(selectId, items) {
  const select = document.getElementById(selectId);
  const selectedItem = items.find(({ id }) => id === select.value);
  const options = [
    new Option(items.length > 0 ? `Latest: ${items[0].label}` : 'None yet', ''),
    ...items.map((item) => new Option(item.label, item.id, false, item === selectedItem)),
  ];
  // Replacing the options would close an open menu.
  if (select.innerHTML !== options.map((option) => option.outerHTML).join('')) {
    select.replaceChildren(...options);
  }
  return selectedItem ?? items[0];
}

function showText(elementId, text) {
  const element = document.getElementById(elementId);
  // Rewriting the same text would drop the user's selection.
  if (element.textContent !== text) element.textContent = text;
}

function showDevice({ id, state }) {
  showText('clipboard', state.clipboardText);
  showText(
    'shared',
    [state.sharedTexts.at(-1), state.sharedFiles.at(-1)?.content].join('\n').trim(),
  );
  showText('capture', state.isCaptureBlocked ? 'Blocked' : 'Allowed');
  if (id === deviceInForms) return;
  deviceInForms = id;
  for (const field of document.querySelectorAll('form [name]')) {
    if (field.name in state) field.value = state[field.name] ?? '';
  }
}

async function refreshTargets() {
  const { wallets, devices } = await (await fetch('/control/status')).json();
  const wallet = updateSelect('wallet', wallets);
  const device = updateSelect(
    'device',
    devices.map((item, index) => ({ ...item, label: `App tab ${devices.length - index}` })),
  );
  if (device) showDevice(device);
  return { wallet: wallet?.id ?? '', device: device?.id ?? '' };
}

async function submitForm(form) {
  const body = new URLSearchParams(new FormData(form));
  const query = new URLSearchParams(await refreshTargets());
  const response = await fetch(`${form.action}?${query}`, { method: 'POST', body });
  return { text: await response.text(), isError: !response.ok };
}

document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const output = event.target.querySelector('output');
  output.value = '';
  const { text, isError } = await submitForm(event.target).catch(() => ({
    text: 'The simulator is not running. Start it with npm run dev.',
    isError: true,
  }));
  output.value = text;
  output.classList.toggle('error', isError);
  const image = event.target.querySelector('img');
  image.hidden = isError || event.target.elements.medium?.value !== 'page';
  if (!image.hidden) image.src = `/control/qr-code?${new URLSearchParams({ text })}`;
});

// The app's Paste button reads the fake clipboard, so text copied here goes there too.
document.addEventListener('copy', async () => {
  const body = JSON.stringify({ clipboardText: document.getSelection().toString() });
  const { device } = await refreshTargets();
  if (device) await fetch(`/control/devices/${device}`, { method: 'PATCH', body });
});

setInterval(refreshTargets, REFRESH_INTERVAL_MS);
refreshTargets();
