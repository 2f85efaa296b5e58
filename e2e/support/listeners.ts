// The Firestore emulator never drops the listeners of a page that has gone, and runs them all again
// on every write. Over a suite that grows to seconds a write, so we remove them as the SDK would.

function noteSent(channels, request) {
  const url = new URL(request.url());
  const session = url.searchParams.get('SID');
  if (!url.pathname.endsWith('/Listen/channel') || !session || !request.postData()) return;

  const form = new URLSearchParams(request.postData());
  const targets = channels.get(session)?.targets ?? new Set();
  for (const [name, value] of form) {
    const { addTarget, removeTarget } = name.endsWith('data__') ? JSON.parse(value) : {};
    if (addTarget) targets.add(addTarget.targetId);
    targets.delete(removeTarget);
  }
  channels.set(session, {
    url,
    targets,
    sent: Number(form.get('ofs')) + Number(form.get('count')),
  });
}

function removeTargets({ url, targets, sent }) {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: targets.size, ofs: sent });
  [...targets].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
  fetch(url, { method: 'POST', body }).catch(() => {});
}

export function releaseListenersWith(page) {
  const channels = new Map();
  const release = () => {
    channels.forEach(removeTargets);
    channels.clear();
  };
  page.on('response', (response) => noteSent(channels, response.request()));
  page.on('domcontentloaded', release);
  page.on('close', release);
}
