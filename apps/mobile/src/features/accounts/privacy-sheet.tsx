import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAuthConfig } from './use-auth-config';

export const CHILDREN_NOTE =
  'Crianças não criam conta. O professor as inclui na chamada da academia, e elas não aparecem no mural.';

const TOPICS = {
  'O que guardamos':
    'Seu e-mail ou o identificador da sua conta do Google, seu perfil e o que você registra: treinos, técnicas, anotações, mídias, graduações e publicações. Fotos e vídeos ficam sem a localização.',
  'Quem vê':
    'Seu diário é privado. Quem é da sua academia vê seu nome, sua foto, suas faixas e o que você põe no mural, nunca seu e-mail. Os professores veem sua frequência, mas não suas anotações privadas.',
  'Exportar e excluir':
    'Em Ajustes, você exporta o diário inteiro ou exclui a conta, com seus registros e arquivos.',
  Crianças: CHILDREN_NOTE,
};

export function PrivacySheet({ onClose }: { onClose: () => void }) {
  const contactEmail = useAuthConfig().data?.contactEmail;
  const contactText = contactEmail
    ? `Para dúvidas ou pedidos sobre seus dados, escreva para ${contactEmail}.`
    : 'O endereço de contato aparece aqui quando há conexão.';

  return (
    <Sheet title="Privacidade" onClose={onClose}>
      <Column gap="lg">
        {Object.entries({ ...TOPICS, Contato: contactText }).map(([title, text]) => (
          <Section key={title} title={title}>
            <Text tone="muted" selectable>
              {text}
            </Text>
          </Section>
        ))}
      </Column>
    </Sheet>
  );
}
