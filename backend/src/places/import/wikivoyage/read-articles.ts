import { SaxesParser } from 'saxes';
import { ImportError } from '../../parsing/import-error.ts';
import { readText, type ReportShare } from '../../parsing/read-text.ts';

const DATABASE_NAME = 'enwikivoyage';
const ARTICLE_NAMESPACE = '0';

export interface Article {
  title: string;
  wikitext: string;
}

function createParser(onArticle: (article: Article) => void): SaxesParser {
  const parser = new SaxesParser();
  /** The text of the latest element of each name. */
  const texts = new Map<string, string>();
  let text = '';
  parser.on('opentag', () => (text = ''));
  parser.on('text', (part) => (text += part));
  parser.on('error', (error) => {
    throw new ImportError('invalid or truncated XML', error);
  });
  parser.on('closetag', ({ name }) => {
    texts.set(name, text);
    if (name === 'dbname' && text !== DATABASE_NAME) {
      throw new ImportError(`expected a dump of ${DATABASE_NAME}, found one of ${text}`);
    }
    if (name === 'page' && texts.get('ns') === ARTICLE_NAMESPACE) {
      onArticle({ title: texts.get('title') ?? '', wikitext: texts.get('text') ?? '' });
    }
  });
  return parser;
}

/** Streams the articles of English Wikivoyage's XML dump. */
export async function* readArticles(
  filePath: string,
  reportShare: ReportShare,
): AsyncGenerator<Article> {
  const articles: Article[] = [];
  const parser = createParser((article) => articles.push(article));
  for await (const chunk of readText(filePath, reportShare)) {
    parser.write(chunk);
    yield* articles.splice(0);
  }
  parser.close();
}
