/**
 * `name` alone is the full name; beside a first or last name it is the other one (Nom_Prénom, Nombre_Apellido).
 * `unknown` is a value that the app does not hold, such as an age. `filler` is a word such as "your".
 */
export type RuleField = 'firstName' | 'lastName' | 'fullName' | 'name' | 'role' | 'title' | 'unknown' | 'filler';

/** The placeholders that briefs use in file names, separated by spaces, in the app's languages. */
export const RULE_VOCABULARY: Record<RuleField, string> = {
  firstName: `firstname first givenname forename ad prénom vorname voornaam förnamn fornavn etunimi imię keresztnév
    křestníjméno prenume primeironome primernombre tênriêng namadepan שםפרטי الاسمالأول पहलानाम 名`,
  lastName: `lastname last surname familyname apellido apellidos nomdefamille nachname familienname cognome sobrenome
    achternaam efternamn efternavn etternavn sukunimi nazwisko příjmení vezetéknév numedefamilie επώνυμο επίθετο
    фамилия прізвище soyad soyadı soyisim họ namabelakang שםמשפחה اسمالعائلة اللقب उपनाम นามสกุล 姓 姓氏 苗字 名字
    성`,
  fullName: `fullname nombrecompleto nomcomplet nomecompleto vollständigername фио піб họtên họvàtên namalengkap שםמלא
    الاسمالكامل पूरानाम 氏名 姓名 本名 성명`,
  name: `name nombre nom nome naam namn navn nimi jméno név nume όνομα имя імя ім'я ім’я adı isim tên nama שם الاسم اسم
    اسمك नाम ชื่อ 名前 お名前 이름`,
  role: `role rolename character charactername papel personaje personagem personnage rolle rollenname ruolo
    personaggio rol roll rooli rola szerep ρόλος роль vai vaidiễn peran תפקיד الدور भूमिका किरदार บท 役 役名 角色 角色名
    배역 역할 배역명`,
  title: `project projectname projecttitle production proyecto projet projekt progetto projeto проект 作品名 项目 작품명`,
  unknown: `age agent agency city date handle height phone song songtitle title monologue edad âge alter età idade возраст
    agentur agencia agence 年齢 年龄 年齡 나이 연락처`,
  filler: `your actor actors performer tu su ton votre dein ihr tuo seu teu je ditt ваше ваша твоё`,
};

/** Ordinary words too (Last_Light, Spring_Ad), so they are placeholders only as a pair with the other part of a name. */
export const AMBIGUOUS_WORDS = ['first', 'last', 'ad'];
