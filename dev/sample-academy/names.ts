function splitNames(text: string): string[] {
  return text.split(/,\s*/);
}

export const INSTRUCTOR_NAME = 'Renata Albuquerque';

export const CLASSMATE_NAMES = splitNames(
  'Bruno Tavares, Camila Nogueira, Diego Sampaio, Fernanda Leite, João Pedro Assis, Larissa Fontes',
);

export const NAMES_BY_GROUP = {
  evening: splitNames(`André Siqueira, Beatriz Macedo, Caio Vasconcelos, Débora Pinheiro,
    Eduardo Brandão, Flávia Rezende, Gustavo Paiva, Helena Matsuda, Igor Bittencourt, Júlia Prado,
    Leandro Queiroz, Marcelo Antunes, Maria Eduarda dos Santos Cavalcanti, Otávio Freire,
    Priscila Aguiar, Wellington Cruz`),
  morning: splitNames(`Adriana Peixoto, Álvaro Mesquita, Cláudio Bezerra, Elisa Guimarães,
    Fábio Schmidt, Isabela Coutinho, Márcio Teles, Patrícia Valente, Rogério Dantas, Sérgio Haddad`),
  muayThai: splitNames(`Aline Barreto, Bianca Moraes, Danilo Farias, Érica Lacerda, Jéssica Amaral,
    Murilo Pacheco, Natália Rangel, Tainá Figueiredo, Vinícius Toledo, Yasmin Carneiro`),
  children: splitNames(`Alice Tavares, Arthur Peixoto, Bernardo Lins, Cecília Prado, Davi Siqueira,
    Enzo Gabriel Rocha, Heitor Paiva, Laura Bezerra, Lívia Campos, Lorenzo Dantas, Manuela Freire,
    Miguel Antunes, Sofia Rezende, Théo Macedo, Valentina Reis, Yuri Matsuda`),
};

export const APPLICANT_NAMES = splitNames('Henrique Bastos, Luana Meireles, Thiago Nascimento');
