import type { JSX, ReactNode } from 'react';
import type { Progress } from '../lib/queries';
import { Screen } from './screen';
import { Waiting } from './states';

type Awaiting<Data> = Progress & { data: Data | undefined };

/** For a screen that can't be drawn at all without its data, such as a form that starts from a record. */
export const LoadedScreen = <Data,>({
  title,
  query,
  children,
}: {
  title: string;
  query: Awaiting<Data>;
  children(data: Data): JSX.Element;
}): ReactNode =>
  query.data === undefined ? (
    <Screen title={title}>
      <Waiting query={query} />
    </Screen>
  ) : (
    children(query.data)
  );

/** Two queries as one, whose progress is that of the first that has no data yet. */
export function both<First, Second>(
  first: Awaiting<First>,
  second: Awaiting<Second>,
): Awaiting<[First, Second]> {
  const { error, fetchStatus, dataUpdatedAt, refetch } = first.data ? second : first;
  const data: [First, Second] | undefined = first.data && second.data ? [first.data, second.data] : undefined;
  return { error, fetchStatus, dataUpdatedAt, refetch, data };
}
