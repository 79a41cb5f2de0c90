import { YStack } from '@tamagui/stacks';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { ListFootnote, ListTitle } from './ListCaption';

export interface ListSectionProps {
  title?: string;
  /** Shown at the right of the title. */
  detail?: string;
  footnote?: string;
  /** One row per child. */
  children: ReactNode;
}

export function ListSection({ title, detail, footnote, children }: ListSectionProps): ReactElement {
  return (
    <YStack>
      {title !== undefined && <ListTitle title={title} detail={detail} />}
      <Card padding={0} overflow="hidden">
        <YStack marginTop={-1}>
          {Children.map(
            children,
            (row) =>
              row && (
                <>
                  <Divider marginHorizontal="$3.5" />
                  {row}
                </>
              ),
          )}
        </YStack>
      </Card>
      {footnote !== undefined && <ListFootnote text={footnote} />}
    </YStack>
  );
}
