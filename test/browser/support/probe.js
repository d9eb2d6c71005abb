// Runs in the page before the app. It tells the test what passes to and from Firestore, and takes a
// tour's steps from inside, where they can be timed and add nothing to the heap.

const plainFetch = window.fetch;

async function passOnReplies(body) {
  let pending = '';
  for await (const text of body.pipeThrough(new TextDecoderStream())) {
    pending += text;
    // WebChannel puts a line with its length before each batch of messages.
    for (let head; (head = /^\s*\d+\n/.exec(pending)?.[0]);) {
      const end = head.length + Number(head);
      if (pending.length < end) break;
      window.onFirestoreMessages(JSON.parse(pending.slice(head.length, end)).flatMap(([, batch]) => batch));
      pending = pending.slice(end);
    }
  }
}

window.fetch = async (request, options) => {
  if (!window.onFirestoreMessages || !request.url?.includes('/Listen/channel'))
    return plainFetch(request, options);
  if (request.method === 'POST') {
    const fields = [...new URLSearchParams(await request.clone().text())];
    window.onFirestoreMessages(
      fields.flatMap(([name, json]) => (name.endsWith('__') ? JSON.parse(json) : [])),
    );
    return plainFetch(request, options);
  }
  const response = await plainFetch(request, options);
  // The app cuts the stream off when it has no more use for it.
  passOnReplies(response.clone().body).catch(() => undefined);
  return response;
};

const labelOf = (element) => element.ariaLabel ?? element.textContent.replace(/^\P{L}+/u, '');

/** `#name` is a test id; anything else begins a text or a control's label. */
function allShown(target) {
  const found = target.startsWith('#')
    ? [...document.querySelectorAll(`[data-testid="${target.slice(1)}"]`)]
    : [...document.querySelectorAll('[role=button], [role=tab], [dir=auto]')].filter((element) =>
        labelOf(element).startsWith(target),
      );
  return found.filter((element) => element.checkVisibility());
}

const nextFrame = () => new Promise(requestAnimationFrame);

/** Looking on every frame would take processor time from the app that is being timed. */
function nextChange() {
  return new Promise((resolve) => {
    const changes = new MutationObserver(() => resolve(changes.disconnect()));
    changes.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    setTimeout(resolve, 1000);
  });
}

async function shown(target) {
  const deadline = performance.now() + 60_000;
  while (allShown(target).length === 0) {
    if (performance.now() > deadline) throw new Error(`"${target}" did not appear on ${location.pathname}.`);
    await nextChange();
    await nextFrame();
  }
  return allShown(target);
}

window.takeStep = async ({ tap, until }) => {
  const control = tap && (await shown(tap)).find((element) => element.dir !== 'auto');
  const started = control ? performance.now() : 0;
  (control?.querySelector('[role=button]') ?? control)?.click();
  await nextFrame();
  const rowsDrawn = (await shown(until)).length;
  await nextFrame();
  return { milliseconds: Math.round(performance.now() - started), rowsDrawn };
};
