// A reload would lose the QR on a pier with no signal, so the page fetches itself and swaps what has changed.
const PATIENCE_MS = 10_000;
let timer;

async function refresh() {
  try {
    const reply = await fetch(location.href, { signal: AbortSignal.timeout(PATIENCE_MS) });
    const fresh = new DOMParser().parseFromString(await reply.text(), 'text/html');
    // An error, or a Wi-Fi login page, has none of these parts and throws before anything is changed.
    for (const id of ['news', 'body']) {
      const [shown, next] = [document.getElementById(id), fresh.getElementById(id)];
      if (shown.innerHTML !== next.innerHTML) shown.replaceChildren(...next.childNodes);
    }
    document.title = fresh.title;
    document.body.dataset.refreshSeconds = fresh.body.dataset.refreshSeconds;
    document.getElementById('stale').hidden = true;
  } catch {
    document.getElementById('stale').hidden = false;
  }
  plan();
}

function plan(seconds = Number(document.body.dataset.refreshSeconds)) {
  clearTimeout(timer);
  if (document.body.dataset.refreshSeconds && !document.hidden) timer = setTimeout(refresh, seconds * 1000);
}

document.addEventListener('visibilitychange', () => plan(0));
window.addEventListener('online', () => plan(0));
plan();
