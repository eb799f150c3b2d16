import { type JSX, useEffect, useEffectEvent } from 'react';
import { messageOf } from '../../lib/api-error';
import { useText } from '../../lib/preferences';
import { useGo, useParams } from '../../lib/routes';
import { toast } from '../../ui/feedback';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { finishConnecting } from './queries';
import { text } from './text';

/** Where the system browser lands. It finishes connecting, and then gives way to the screen that began it. */
export function BackFromGoogleScreen(): JSX.Element {
  const t = useText(text);
  const go = useGo();
  const { flow, code, state } = useParams<'BackFromGoogle'>();
  const finish = useEffectEvent(async () => {
    if (flow === 'calendar')
      await (code
        ? finishConnecting({ code, state }).catch((error) => toast(messageOf(error), true))
        : toast(t.denied, true));
    go.reset({ routes: [{ name: flow === 'calendar' ? 'Integrations' : 'Dashboard' }] });
  });
  useEffect(() => void finish(), []);
  return (
    <Screen title={t.google}>
      <Skeleton />
    </Screen>
  );
}
