import { EQUIPMENT_TYPES } from '../../constants/training';
import { capitalize } from '../../utils/formatText';
import { SegmentedControl } from '../ui/SegmentedControl';

const OPTIONS = EQUIPMENT_TYPES.map((value) => ({ value, label: capitalize(value) }));

export function EquipmentPicker({ value, onChange }) {
  return <SegmentedControl label="Equipment" options={OPTIONS} value={value} onChange={onChange} />;
}
