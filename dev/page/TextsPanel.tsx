import { useActionState, type ReactElement } from 'react';
import type { CarrierText } from '../protocol.ts';
import { usePolledList } from './use-polled-list.ts';

async function postReply(text: CarrierText, form: FormData): Promise<string> {
  const body = form.get('body') as string;
  const response = await fetch('/dev/texts/replies', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ from: text.to, to: text.from, body }),
  }).catch(() => undefined);
  return response?.ok ? `Replied: ${body}` : 'The reply didn’t reach the server.';
}

function ReplyForm({ text }: { text: CarrierText }): ReactElement {
  const [replyStatus, submitReply] = useActionState((_status: string, form: FormData) => postReply(text, form), '');
  return (
    <>
      <form className="reply" action={submitReply}>
        <input name="body" aria-label="Reply" placeholder="An answer, STOP or START" autoComplete="off" required />
        <button>Reply as a client</button>
      </form>
      <p className="meta" role="status">
        {replyStatus}
      </p>
    </>
  );
}

/** Replies need the server's webhook, so `canReply` is false on the local stand-ins. */
export function TextsPanel({ canReply }: { canReply: boolean }): ReactElement {
  const texts = usePolledList<CarrierText>('/dev/texts');
  return (
    <section className="panel" aria-label="Texts">
      <h2>Texts</h2>
      {texts.length === 0 && <p className="meta">Texts that go out show here.</p>}
      {texts.map((text) => (
        <article key={text.sid}>
          <p className="meta">
            To {text.to} · From {text.from}
          </p>
          <p className="body">{text.body}</p>
          {canReply && <ReplyForm text={text} />}
        </article>
      ))}
    </section>
  );
}
