import { formatDuration } from '@careslot/core/date-wording';
import type { JSX } from 'preact';
import { Icon } from '../ui/icon';
import { FORM_ID, Go, type Query, useLanguage, useText } from '../ui/navigation';
import { Announcement } from '../ui/parts';
import { Picker } from '../ui/picker';
import { text as commonText } from '../ui/text';
import { DetailsForm, type FieldName, fieldOf } from './form';
import { Chosen, Frame, priceOf } from './frame';
import type { Booking, Problem } from './state';
import { text } from './text';

interface Option {
  to: Query;
  title: string;
  detail: string | null;
  amount?: string | null;
}

const Options = ({ title, options }: { title: string; options: Option[] }): JSX.Element => (
  <>
    <h2>{title}</h2>
    <ul class="stack tight">
      {options.map(({ to, title, detail, amount }) => (
        <li key={Object.values(to).join()}>
          <Go class="choice" to={to}>
            <span class="grow">
              <b>{title}</b>
              <span class="quiet lines">{detail}</span>
            </span>
            {amount && <span class="amount">{amount}</span>}
            <Icon name="next" />
          </Go>
        </li>
      ))}
    </ul>
  </>
);

function Step({ profile, service, location, month, joining }: Booking): JSX.Element | null {
  const language = useLanguage();
  const t = { ...useText(text), ...useText(commonText) };
  if (profile.services.length === 0) return <p class="notice warning">{t.nothingToBook}</p>;
  if (!service) {
    const options = profile.services.map((offered) => ({
      to: { service: offered.id },
      title: offered.name,
      detail: formatDuration(offered.durationMin),
      amount: priceOf(offered, language, profile.country),
    }));
    return <Options title={t.chooseService} options={options} />;
  }
  if (!location) {
    const options = profile.locations
      .filter(({ id }) => service.locationIds.includes(id))
      .map(({ id, name, address, isOnline }) => ({
        to: { location: id },
        title: name,
        detail: isOnline ? t.online : address,
      }));
    return <Options title={t.chooseLocation} options={options} />;
  }
  if (joining)
    return (
      <Go class="link" to={{ view: undefined }}>
        {t.backToTimes}
      </Go>
    );
  return month ? (
    <>
      <h2>{t.chooseTime}</h2>
      <Picker {...month} />
      <Go class="button plain" to={{ view: 'waitlist', start: undefined }}>
        {t.noGoodTime}
      </Go>
    </>
  ) : null;
}

function Problems({ phrase, fields }: Problem): JSX.Element {
  const language = useLanguage();
  const t = { ...useText(text), ...useText(commonText) };
  return (
    <Announcement tone="error">
      <b>{fields ? t.checkDetails : phrase[language]}</b>
      {Object.entries(fields ?? {}).map(([path, problem]) => (
        <p key={path}>
          <a href={`#${fieldOf(path)}`}>
            {[t[fieldOf(path) as FieldName], problem[language]].filter(Boolean).join(': ')}
          </a>
        </p>
      ))}
    </Announcement>
  );
}

export function BookingPage(booking: Booking): JSX.Element {
  const { typed, problem, start, joining } = booking;
  const isLastStep = Boolean(start) || joining;
  return (
    <Frame booking={booking}>
      {/* Enter presses a form's first button, which would otherwise be a link that carries the form. */}
      {typed && (
        <button
          type="submit"
          hidden
          form={FORM_ID}
          disabled={!isLastStep}
          name="intent"
          value={joining ? 'join' : 'book'}
        />
      )}
      {problem && <Problems {...problem} />}
      <Chosen booking={booking} />
      <Step {...booking} />
      {(isLastStep || typed) && <DetailsForm {...booking} />}
    </Frame>
  );
}
