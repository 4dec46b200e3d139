// Each form posts its fields, with those of the forms before it and the link's secret, and then gives way to the next.
const problem = document.getElementById('problem');
const words = JSON.parse(problem.dataset.words);
const known = { link: location.hash.slice(1), language: document.documentElement.lang };

function show(id) {
  for (const step of document.querySelectorAll('[data-step]')) step.hidden = step.id !== id;
  document.querySelector(`#${id} input`)?.focus({ preventScroll: true });
}

async function post(path) {
  problem.textContent = '';
  const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(known) };
  try {
    const response = await fetch(path, request);
    const reply = await response.json();
    // The code that left under a minute ago still works.
    if (response.ok || reply.code === 'resend_too_soon') return reply;
    problem.textContent = words[reply.code] ?? (response.status === 429 ? words.rate_limited : words.unreachable);
    if (reply.code === 'link_ended') show('no-link');
  } catch {
    problem.textContent = words.unreachable;
  }
  return null;
}

for (const form of document.forms) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    Object.assign(known, Object.fromEntries(new FormData(form)));
    const button = form.querySelector('button');
    button.disabled = true;
    if (await post(form.getAttribute('action'))) show(form.dataset.next);
    button.disabled = false;
  });
}
for (const button of document.querySelectorAll('[data-back]')) {
  button.addEventListener('click', () => {
    problem.textContent = '';
    show(button.dataset.back);
  });
}
document.querySelector('header a').hash = location.hash;
addEventListener('hashchange', () => location.reload());

const offer = document.getElementById('offer');
if (!known.link) show('no-link');
else if (!offer) show('phone');
else {
  const reply = await post(offer.dataset.source);
  if (reply) {
    offer.querySelector('img').src = reply.qr;
    offer.querySelector('a').href = reply.uri;
    offer.querySelector('code').textContent = reply.key.replace(/.{4}(?!$)/g, '$& ');
    show('offer');
  }
}
