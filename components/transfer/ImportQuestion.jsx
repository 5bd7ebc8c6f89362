import { useActions } from '../../context/StoreContext';
import { formatNumber } from '../../utils/formatNumber';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useAnnouncement } from '../ui/useAnnouncement';

function describeExample(example, unit) {
  return example && `${example.exerciseName} at ${formatNumber(example.weight)} ${unit}`;
}

const QUESTIONS = {
  unitRequired: ({ example }) => ({
    title: 'Pounds or kilos?',
    explanation:
      'This file doesn’t say. Pick the unit that the other app was set to when you exported it.',
    icon: 'barbell-outline',
    answers: [
      { title: 'Pounds', subtitle: describeExample(example, 'lb'), options: { unit: 'lb' } },
      { title: 'Kilograms', subtitle: describeExample(example, 'kg'), options: { unit: 'kg' } },
    ],
  }),
  ambiguousDates: ({ example }) => ({
    title: 'Day or month first?',
    explanation: `Dates in this file look like “${example}”, which can be read both ways.`,
    icon: 'calendar-outline',
    answers: [
      { title: 'Month first', subtitle: '3/4 is March 4', options: { dateOrder: 'monthFirst' } },
      { title: 'Day first', subtitle: '3/4 is April 3', options: { dateOrder: 'dayFirst' } },
    ],
  }),
};

export function ImportQuestion({ flow: { fileName, error }, onBack }) {
  const { updateImportOptions } = useActions();
  const { title, explanation, icon, answers } = QUESTIONS[error.code](error.details);
  useAnnouncement(title);

  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <ScreenHeader overline={fileName} title={title} subtitle={explanation} />
      <ListGroup footer="You’ll see a preview before anything is saved.">
        {answers.map(({ options, ...labels }) => (
          <ListRow
            key={labels.title}
            {...labels}
            icon={icon}
            onPress={() => updateImportOptions(options)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
