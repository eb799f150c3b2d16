import type { JSX } from 'react';
import type { Path } from 'react-hook-form';
import { serverUrl, useText } from '../../lib/preferences';
import { useStore } from '../../lib/store';
import { useDebounced } from '../../lib/use-debounced';
import { TextField } from '../../ui/fields';
import type { Form } from '../../ui/use-form';
import { useSlugAnswer } from './queries';
import { text } from './text';

type Check = ReturnType<typeof useSlugAnswer>;

/** The server's answer about what is typed now. Undefined while that is not known. */
export function useSlugCheck(typed: string): Check {
  const settled = useDebounced(typed, 200);
  const answer = useSlugAnswer(settled);
  return settled === typed ? answer : undefined;
}

export function SlugField<Values extends { slug: string }>({
  form,
  check,
}: {
  form: Form<Values>;
  check: Check;
}): JSX.Element {
  const t = useText(text);
  const name = 'slug' as Path<Values>;
  const slug: string = form.watch(name);
  const address = `${useStore(serverUrl).replace(/^https?:\/\//, '')}/${slug}`;
  return (
    <TextField
      form={form}
      name={name}
      kind="url"
      maxLength={30}
      tidy={(typed) => typed.toLowerCase().replace(/\s/g, '-')}
      label={t.slug}
      hint={check || !slug ? address : t.checking}
      error={check?.message ?? undefined}
    />
  );
}
