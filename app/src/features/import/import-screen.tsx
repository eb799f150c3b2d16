import type { ImportResult } from '@careslot/core/shapes/import';
import { type JSX, useState } from 'react';
import { useFormat } from '../../lib/format';
import { useText } from '../../lib/preferences';
import { files } from '../../platform/files';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choices';
import { confirm, toast } from '../../ui/feedback';
import { Card, Section, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { ColumnChoices, Problems, RowChoices } from './preview';
import { type Choices, previewImport, runImport, undoImport, useImports } from './queries';
import { toRanges } from './row-ranges';
import { text } from './text';

interface Draft {
  content: Blob;
  choices: Choices;
  result: ImportResult;
}

function EarlierImports(): JSX.Element | null {
  const t = useText(text);
  const format = useFormat();
  const imports = useImports();
  async function undo(id: string): Promise<void> {
    if (!(await confirm({ title: t.undoQuestion, body: t.undoBody, yes: t.undo, danger: true }))) return;
    const { removed, kept } = await undoImport(id);
    toast(t.undone(removed, kept));
  }
  return imports.length === 0 ? null : (
    <Section title={t.earlier}>
      {imports.map(({ id, at, patientCount }) => (
        <Row
          key={id}
          title={t.imported(patientCount)}
          detail={format.dateTime(at)}
          actions={<Button small look="plain" label={t.undo} onPress={() => undo(id)} />}
        />
      ))}
    </Section>
  );
}

function Review({
  draft: { content, choices, result },
  onChoose,
  onDone,
}: {
  draft: Draft;
  onChoose(choices: Choices): unknown;
  onDone(): void;
}): JSX.Element {
  const t = useText(text);
  const [skipped, setSkipped] = useState<ReadonlySet<number>>(new Set());
  const [consent, setConsent] = useState({ consentWhatsApp: false, consentEmail: false });
  const offered = result.patients.map(({ row }) => row);
  const count = offered.filter((row) => !skipped.has(row)).length;
  async function run(): Promise<void> {
    const { patients } = await runImport(content, {
      ...choices,
      ...consent,
      skipRows: toRanges(offered, skipped),
    });
    toast(t.imported(patients.length));
    onDone();
  }
  return (
    <Screen
      title={t.title}
      footer={<Button look="primary" label={t.run(count)} disabled={count === 0} onPress={run} />}
    >
      <ColumnChoices result={result} choices={choices} onChange={onChoose} />
      <Section padded title={t.consent} footnote={t.consentNote}>
        <Stack gap="none">
          <Checkbox
            label={t.holdsWhatsApp}
            value={consent.consentWhatsApp}
            onChange={(consentWhatsApp) => setConsent({ ...consent, consentWhatsApp })}
          />
          <Checkbox
            label={t.holdsEmail}
            value={consent.consentEmail}
            onChange={(consentEmail) => setConsent({ ...consent, consentEmail })}
          />
        </Stack>
      </Section>
      <Problems problems={result.problems} />
      <RowChoices patients={result.patients} skipped={skipped} onChange={setSkipped} />
      <Button look="plain" label={t.another} onPress={onDone} />
    </Screen>
  );
}

export function ImportScreen(): JSX.Element {
  const t = useText(text);
  const [draft, setDraft] = useState<Draft>();
  const preview = async (content: Blob, choices: Choices): Promise<void> =>
    setDraft({ content, choices, result: await previewImport(content, choices) });
  async function pick(): Promise<void> {
    const file = await files.pickFile();
    if (file) await preview(file.content, {});
  }
  if (draft)
    return (
      <Review
        draft={draft}
        onChoose={(choices) => preview(draft.content, choices)}
        onDone={() => setDraft(undefined)}
      />
    );
  return (
    <Screen title={t.title}>
      <Card>
        <Empty icon="Upload" title={t.intro} body={t.introBody}>
          <Button look="primary" label={t.pick} onPress={pick} />
        </Empty>
      </Card>
      <EarlierImports />
    </Screen>
  );
}
