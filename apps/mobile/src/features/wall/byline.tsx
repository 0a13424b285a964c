import type { Post } from '@diario/core/api/posts';
import type { Person } from '@diario/core/api/profile';
import type { LocalDate } from '@diario/core/rules/dates';
import { formatPostCaption, getPostSubject } from '@diario/core/rules/post-text';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../ui/large-text';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RankBelt } from '../belts/rank-belt';
import { PersonAvatar } from '../memberships/person-avatar';

interface BylineProps {
  person: Person;
  caption: string;
  trailing?: ReactNode;
}

export function Byline({ person, caption, trailing }: BylineProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText && <PersonAvatar person={person} />}
      <Column fill>
        <Row justify="space-between" wrap={hasLargeText}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {person.displayName}
          </Text>
          {trailing}
        </Row>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

interface PostBylineProps extends Pick<BylineProps, 'trailing'> {
  post: Post;
  today: LocalDate;
}

export function PostByline({ post, today, trailing }: PostBylineProps) {
  const { technique, authorRank } = post;
  const belt = technique && authorRank && (
    <RankBelt discipline={technique.discipline} {...authorRank} size="mini" />
  );
  return (
    <Byline
      person={getPostSubject(post)}
      caption={formatPostCaption(post, today)}
      trailing={belt ?? trailing}
    />
  );
}
