import type { Post, PostGrading, SharedTechnique } from '@diario/core/api/posts';
import { formatPostGrading } from '@diario/core/rules/post-text';
import {
  formatTechniqueClassification,
  formatTechniqueSubtitle,
} from '@diario/core/rules/technique-text';
import { useHasLargeText } from '../../ui/large-text';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RankBelt } from '../belts/rank-belt';
import { MediaCarousel } from '../media/media-carousel';
import { TechniqueThumbnail } from '../media/technique-thumbnail';

const PREVIEW_LINE_COUNT = 6;
const PREVIEW_GRADING_COUNT = 4;
/** Leaves room for the technique's name on a laptop's screen. */
const MAX_MEDIA_WIDTH = 440;

export function TechniquePreview({ technique }: { technique: SharedTechnique }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText && <TechniqueThumbnail techniqueId={technique.id} media={technique.media} />}
      <Column fill>
        <Text variant="bodyStrong">{technique.name}</Text>
        <Text variant="caption" tone="muted">
          {formatTechniqueSubtitle(technique)}
        </Text>
      </Column>
    </Row>
  );
}

function TechniqueDetails({ technique }: { technique: SharedTechnique }) {
  const { id, media, name, description, tags } = technique;
  return (
    <Column gap="sm">
      <Column style={{ maxWidth: MAX_MEDIA_WIDTH }}>
        <MediaCarousel techniqueId={id} media={media} />
      </Column>
      <Column>
        <Text variant="title" headingLevel={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {[formatTechniqueClassification(technique), ...tags].join(' · ')}
        </Text>
      </Column>
      {!!description && <Text selectable>{description}</Text>}
    </Column>
  );
}

interface GradingListProps {
  gradings: PostGrading[];
  isPreview?: boolean;
}

export function GradingList({ gradings, isPreview }: GradingListProps) {
  const hasLargeText = useHasLargeText();
  const limit = isPreview ? PREVIEW_GRADING_COUNT : Infinity;
  const [first] = gradings;
  if (first && gradings.length === 1) {
    return (
      <Column gap="sm">
        <RankBelt {...first} />
        <Text variant="control">{formatPostGrading(first)}</Text>
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {gradings.slice(0, limit).map((grading) => (
        <Row key={grading.id} gap="md">
          {!hasLargeText && <RankBelt {...grading} size="mini" />}
          <Column fill>
            <Text variant="control">{grading.person.displayName}</Text>
            <Text variant="caption" tone="muted">
              {formatPostGrading(grading)}
            </Text>
          </Column>
        </Row>
      ))}
      {gradings.length > limit && (
        <Text variant="control" tone="accent">
          e mais {gradings.length - limit}
        </Text>
      )}
    </Column>
  );
}

/** What a post shows under its byline. `isPreview` shortens it for a card. */
export function PostBody({ post, isPreview }: { post: Post; isPreview?: boolean }) {
  const { technique, gradings } = post;
  if (technique) {
    return isPreview ? (
      <TechniquePreview technique={technique} />
    ) : (
      <TechniqueDetails technique={technique} />
    );
  }
  if (gradings) return <GradingList gradings={gradings} isPreview={isPreview} />;
  const text = post.text ?? post.checkIn?.note;
  if (!text) return null;
  return isPreview ? (
    <Text numberOfLines={PREVIEW_LINE_COUNT}>{text}</Text>
  ) : (
    <Text selectable>{text}</Text>
  );
}
