import type { JSX, ReactNode } from 'react';
import type { Progress } from '../lib/queries';
import { Screen } from './screen';
import { Waiting } from './states';

/** For a screen that can't be drawn at all without its data, such as a form that starts from a record. */
export const LoadedScreen = <Data,>({
  title,
  query,
  children,
}: {
  title: string;
  query: Progress & { data: Data | undefined };
  children(data: Data): JSX.Element;
}): ReactNode =>
  query.data === undefined ? (
    <Screen title={title}>
      <Waiting query={query} />
    </Screen>
  ) : (
    children(query.data)
  );
