import { mediaRoutes } from '@diario/core/api/media';
import { useQuery } from '../../data/use-query';
import { Notice } from '../../ui/notice';

/** For a copied technique: says when the sender's later uploads do not fit in it. */
export function DeliveryNotice({ techniqueId }: { techniqueId: string }) {
  const { data } = useQuery(mediaRoutes.getDeliveryRefusal, { techniqueId }, { isTransient: true });
  if (!data?.refusal) return null;
  return (
    <Notice
      title="Faltam mídias desta técnica"
      message={`${data.refusal.message} Depois disso, o que falta chega em alguns minutos.`}
    />
  );
}
