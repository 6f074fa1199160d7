import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { LOGOUT_WAIT_MS, type WebPageProps } from './WebPage.types';

const blind = { mode: 'no-cors', credentials: 'include' } as const;

/** A frame hides its address, its links and its failures, so the first request is made beside it. */
export function WebPage({ ref, title, visit, onChange, onHttpError }: WebPageProps) {
  const [frame, setFrame] = useState({ url: visit.form ? undefined : visit.url, loads: 0 });

  function load(url: string) {
    onChange({ url, progress: 0 });
    setFrame(({ loads }) => ({ url, loads: loads + 1 }));
  }

  function logIn(form: string) {
    const body = new URLSearchParams(form);
    return fetch(visit.url, { method: 'POST', body, credentials: 'include' }).then((reply) => {
      if (!reply.ok) onHttpError(reply.url);
      load(reply.url);
    });
  }

  const start = useEffectEvent(() => {
    const first = visit.form ? logIn(visit.form) : fetch(visit.url, { ...blind, method: 'HEAD' });
    first.catch(() => onChange({ failed: true }));
  });
  useEffect(() => start(), []);

  useImperativeHandle(ref, () => ({
    load,
    goBack: () => history.back(),
    async close(logoutUrl) {
      const signal = AbortSignal.timeout(LOGOUT_WAIT_MS);
      if (logoutUrl) await fetch(logoutUrl, { ...blind, signal }).catch(() => {});
    },
  }));

  if (!frame.url) return null;
  return (
    <iframe
      key={frame.loads}
      title={title}
      src={frame.url}
      sandbox="allow-forms allow-same-origin allow-scripts"
      referrerPolicy="no-referrer"
      onLoad={() => onChange({ progress: 1 })}
      style={{ flex: 1, border: 0 }}
    />
  );
}
