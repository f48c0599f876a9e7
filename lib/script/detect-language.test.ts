import { detectLanguage } from './detect-language';

test.each([
  ['en', 'You kept the ticket.'],
  ['es', '¿Desde cuándo tienes esa llave? Te dije lo que podías soportar.'],
  ['fr', "Tu comptais me le dire quand ? Je n'ai encore rien signé."],
  ['de', 'Habe ich. Sie war nicht zu Hause.'],
  ['it', 'Hai chiuso il gas? Non lo so.'],
  ['pt', 'Você vendeu a casa? Eu não sabia.'],
  ['zh', '零件不好找。'],
  ['ja', '知ってて待ってるの'],
  ['ko', '화분은 잘못 없잖아.'],
  ['hi', 'नौकरी मिल गई है।'],
  ['ru', 'У нас нет соседей.'],
  ['ar', 'أين وضعت المفتاح؟'],
  [null, 'Okay.'],
])('detects %s in %s', (expected, text) => {
  expect(detectLanguage([{ text }])).toBe(expected);
});
