import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Caution } from '../../domain/cautions';
import type { AdviceText } from '../../i18n/adviceText';
import { Note } from '../Note';
import { Text } from '../Text';

export function Cautions({ cautions, text }: { cautions: Caution[]; text: AdviceText }) {
  return cautions.map((caution) => (
    <Note key={caution} icon={TriangleAlert} testID={`caution-${caution}`}>
      <Text>{text.caution(caution)}</Text>
    </Note>
  ));
}
