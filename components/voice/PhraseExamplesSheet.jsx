import { PHRASE_EXAMPLES } from '../../domain/voice/phraseExamples';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function PhraseExamplesSheet({ onClose }) {
  return (
    <Sheet
      title="What can I say?"
      subtitle="Talk the way you would to a training partner."
      action={<IconButton icon="close" label="Close" onPress={onClose} />}
    >
      {PHRASE_EXAMPLES.map(({ title, examples }) => (
        <ListGroup key={title} label={title} variant="inset">
          {examples.map(({ phrase, meaning }) => (
            <ListRow key={phrase} title={`“${phrase}”`} subtitle={meaning} />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
