import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';

export function EmptyGroup({text}: {text: string}) {
  return (
    <Card>
      <AppText color="secondaryText">{text}</AppText>
    </Card>
  );
}
