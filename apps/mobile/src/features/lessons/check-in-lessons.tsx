import { lessonRoutes } from '@diario/core/api/lessons';
import type { Post } from '@diario/core/api/posts';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../data/use-query';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { CheckInFieldProps } from '../check-ins/check-in-values';
import { useOwnMarks } from '../roll-call/use-own-marks';
import { TechniquePreview } from '../wall/post-body';
import { SaveTechniqueButton } from '../wall/save-technique-button';
import { useOpenPost } from '../wall/use-open-post';

function LessonCard({ post }: { post: Post }) {
  const openPost = useOpenPost();
  if (!post.technique) return null;
  return (
    <Card gap="none" style={styles.card}>
      <Touchable label={`Abrir ${post.technique.name}`} onPress={() => openPost(post)}>
        <TechniquePreview technique={post.technique} />
      </Touchable>
      <Row style={styles.footer}>
        <SaveTechniqueButton technique={post.technique} variant="plain" />
      </Row>
    </Card>
  );
}

/** What was taught in the check-in's class or, when it names none, where roll call had the user. */
export function CheckInLessons({ form }: Pick<CheckInFieldProps, 'form'>) {
  const [sessionId, localDate, discipline] = useWatch({
    control: form.control,
    name: ['sessionId', 'localDate', 'discipline'],
  });
  const markedSessionIds = useOwnMarks()
    .filter((mark) => mark.localDate === localDate && mark.discipline === discipline)
    .map((mark) => mark.sessionId);
  const sessionIds = sessionId ? [sessionId] : markedSessionIds;
  const { data } = useQuery(lessonRoutes.list, sessionIds.length > 0 ? { localDate } : null);
  const lessons = data?.items.filter((lesson) => sessionIds.includes(lesson.sessionId)) ?? [];
  if (lessons.length === 0) return null;
  return (
    <Field label={lessons.length > 1 ? 'Técnicas da aula' : 'Técnica da aula'}>
      {lessons.map(({ id, post }) => (
        <LessonCard key={id} post={post} />
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: 0 },
  footer: { minHeight: sizes.touchTarget },
});
