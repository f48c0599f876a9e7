// Each list has one string per language: en, es, fr, de, it, pt, zh, ja, ko, hi, ru, ar. Entries are lower case.

const splitEntries = (lists: string[]) => lists.join('|').split('|');

/** Header labels that name the role. */
export const ROLE_LABELS = splitEntries([
  'role|character|part|reading for',
  'papel|personaje|rol',
  'rôle|personnage',
  'rolle|figur',
  'ruolo|personaggio',
  'personagem',
  '角色',
  '役|役名|募集役|配役',
  '배역|역할',
  'भूमिका|किरदार|रोल',
  'роль|персонаж',
  'الدور|الشخصية',
]);

/** Words that precede a colon, or head a section, in a brief. None is ever a speaker. */
export const HEADER_LABELS = splitEntries([
  ...ROLE_LABELS,
  'from|to|cc|bcc|re|fwd|sent|date|dates|subject|attachment|attachments|deadline|due|submit|submission|submissions|send|upload|project|title|roles|characters|cast|casting|breakdown|synopsis|logline|storyline|description|context|setting|tone|genre|note|notes|nb|n.b|ps|p.s|important|reminder|update|edit|correction|warning|attention|tip|tips|format|framing|frame|shot|length|duration|size|file|files|filename|label|naming|slate|callback|callbacks|recall|shoot|shoots|shooting|filming|location|rate|pay|fee|budget|usage|union|wardrobe|accent|age|gender|height|ethnicity|contact|email|e-mail|phone|tel|link|website|instructions|requirements|details|specs|setup|background|lighting|sound|audio|video|camera|time|place|when|where|what|how|who|why|q|question|questions|answer|faq|option|step|take|name|production|rehearsals|deliverables|thanks|regards|sincerely|disclaimer|confidential|tape',
  'de|para|asunto|fecha|fechas|enviado|plazo|entrega|envío|proyecto|personajes|sinopsis|nota|notas|importante|ojo|aviso|formato|encuadre|plano|duración|tamaño|archivo|rodaje|lugar|edad|contacto|correo|vestuario|requisitos|instrucciones|remuneración|fondo|pregunta|respuesta|pd|p.d',
  'à|objet|envoyé|envoi|délai|projet|personnages|résumé|remarque|cadre|cadrage|durée|taille|poids|fichier|tournage|lieu|âge|tenue|consignes|consigne|rémunération|cachet|fond|réponse',
  'von|an|betreff|gesendet|datum|abgabe|frist|einsendeschluss|projekt|rollen|inhalt|hinweis|hinweise|wichtig|achtung|bildausschnitt|länge|dauer|größe|datei|dateiname|dreh|drehzeit|drehort|ort|alter|spielalter|kontakt|gage|kostüm|frage|antwort',
  'da|oggetto|data|inviato|scadenza|consegna|invio|progetto|personaggi|sinossi|attenzione|inquadratura|durata|dimensione|riprese|luogo|età|contatti|compenso|istruzioni|requisiti|domanda|risposta',
  'assunto|prazo|envio|projeto|personagens|sinopse|obs|observação|atenção|enquadramento|duração|tamanho|arquivo|gravação|gravações|filmagem|local|idade|contato|cachê|figurino|instruções|pergunta|resposta',
  '发件人|收件人|主题|日期|截止|时间|時間|地点|地點|项目|片名|人物|简介|簡介|要求|注意|备注|備註|提示|说明|說明|格式|时长|時長|大小|命名|邮箱|信箱|联系|聯絡|电话|微信|片酬|年龄|性别|身高|景别|背景|方式|问|問|答',
  '件名|差出人|宛先|締切|〆切|締め切り|期限|日時|撮影|場所|作品|あらすじ|備考|形式|長さ|容量|ファイル|提出|連絡先|問い合わせ|出演料|報酬|年齢|性別|服装|衣装|審査|応募|設定|質問|回答',
  '제목|보낸사람|받는사람|날짜|마감|기한|기간|일정|일시|장소|작품|줄거리|참고|주의|비고|유의|형식|길이|분량|용량|파일|제출|접수|문의|연락처|이메일|출연료|나이|성별|의상|촬영|오디션|상황|질문|답변',
  'विषय|प्रेषक|तिथि|तारीख|तारीख़|समय|स्थान|प्रोजेक्ट|नोट|ध्यान|सूचना|ज़रूरी|अवधि|फ़ाइल|फाइल|फ़ॉर्मेट|शूटिंग|मानदेय|उम्र|संपर्क|ईमेल|निर्देश|पात्र|प्रश्न|उत्तर',
  'от|кому|тема|дата|срок|сроки|дедлайн|проект|роли|синопсис|примечание|важно|внимание|формат|план|кадр|длительность|хронометраж|размер|файл|съёмка|съемка|съёмки|съемки|место|возраст|контакты|почта|гонорар|требования|одежда|вопрос|ответ',
  'من|إلى|الموضوع|التاريخ|الموعد|موعد|المشروع|ملاحظة|ملاحظات|تنبيه|هام|مهم|المدة|الحجم|الملف|الصيغة|التصوير|المكان|العمر|الأجر|للتواصل|التواصل|البريد|الشروط|المطلوب|سؤال|جواب',
]);

export const MONOLOGUE_TITLES = splitEntries([
  'monologue|monolog|monólogo|monologo|独白|獨白|モノローグ|독백|एकालाप|मोनोलॉग|монолог|مونولوج|المونولوج',
]);

/** Words in a title that announces the sides. */
export const SIDES_TITLES = splitEntries([
  ...MONOLOGUE_TITLES,
  'script|sides|scene|dialogue|dialog|copy|lines|excerpt',
  'separata|guion|guión|escena|texto|diálogo',
  'scène|texte|extrait',
  'szene|text|drehbuch',
  'scena|copione|stralcio|testo|battute|dialogo',
  'cena|roteiro|falas',
  '片段|台词|台詞|剧本|劇本',
  '台本|課題|セリフ|せりふ',
  '대본|대사',
  'संवाद|स्क्रिप्ट|दृश्य|सीन',
  'сцена|текст|отрывок|диалог',
  'المشهد|مشهد|النص|الحوار',
]);

/** Words that precede the number of a scene. */
export const SCENE_WORDS = splitEntries([
  'scene|sc|act|escena|esc|sec|secuencia|acto|scène|séq|séquence|acte|szene|bild|akt|scena|atto|cena|ato',
  'シーン|场景|場景|씬|장면|दृश्य|सीन|сцена|действие|явление|المشهد|مشهد',
]);

export const START_MARKERS = splitEntries([
  'start|begin|inicio|empieza|comienzo|début|anfang|beginn|inizio|início|开始|開始|ここから|시작|शुरू|начало|البداية|بداية',
]);

export const END_MARKERS = splitEntries([
  'end|the end|stop|fin|ende|fine|fim|结束|結束|終了|ここまで|끝|समाप्त|конец|النهاية|نهاية',
]);

/** Stems that mark a sentence as an instruction to the performer. */
export const INSTRUCTION_STEMS = splitEntries([
  'self-tape|self tape|selftape|audition|casting|slate|submit|upload|deadline|landscape|horizontal|vertical|framing|monologue|headshot|your tape|tapes |your video|seeking|good luck|break a leg',
  'graba |vídeo|envía|archivo|envoy|fichier|vidéo|querformat|datei|aufnahme|provino|inviare|orizzontale|envie |arquivo',
  '视频|影片|拍摄|動画|撮影|提出|영상|촬영|제출|वीडियो|ऑडिशन|видео|самопроб|الفيديو|فيديو',
]);

/** First- and second-person words, which speech has and stage action does not. */
export const PERSONAL_WORDS = splitEntries([
  "i|i'm|i'll|i've|i'd|me|my|you|you're|you'll|you've|your|we|we're|our|us|let's|don't|please",
  'yo|mi|tú|te|tu|usted|nos|conmigo|je|moi|toi|vous|nous|mon|ma|ich|mich|mir|mein|meine|du|dich|dir|wir|io|ti|mio|mia|noi|eu|você|meu|minha',
  'मैं|मुझे|मेरा|मेरी|मैंने|तुम|तुम्हें|आप|हम|я|меня|мне|ты|тебя|тебе|вы|мы|أنا|أنت|نحن|나는|내가|나|난|내|너|네가|우리',
]);
export const PERSONAL_CHARACTERS = /[我你您私僕俺]|あなた|わたし/;

/** Words that open a sentence of stage action. */
export const ACTION_OPENERS = splitEntries([
  'he|she|they|beat|a beat|pause|a pause|silence|a long|él|ella|pausa|silencio|il|elle|un temps|er|stille|lui|lei|silenzio|ele|ela|silêncio|он|она|пауза',
]);

/** Articles, which open stage action more often than a line of a wrapped speech. English has its own rule. */
export const ARTICLES = splitEntries(['el|la|los|las|un|una|le|les|une|der|die|das|ein|eine|il|lo|gli|o|os|um|uma']);

/** Negations, copulas and demonstratives outside English, which stage action avoids. */
export const CONVERSATIONAL_WORDS = splitEntries([
  "no|que|es|era|fue|eso|esto|ya|aquí|pas|c'est|était|ça|ici|nicht|ist|war|hat|doch|ja|non|che|è|questo|qui|não|é|foi|isso|aquilo|já|aqui",
]);
