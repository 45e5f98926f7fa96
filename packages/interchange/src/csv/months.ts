/**
 * As written in a date and folded: English, German, French, Spanish, Portuguese, Italian, Catalan,
 * Dutch, the Scandinavian languages, Polish, Turkish, Russian and Ukrainian. A name that begins
 * another on its line is left out.
 */
const MONTH_NAMES = [
  'january janner janvier enero janeiro gennaio gener januari stycznia ocak января січня',
  'february fevrier febrero fevereiro febbraio februari lutego subat февраля лютого',
  'march mrz mars marzo marco maart mrt marts marca марта березня',
  'april avril abril aprile kwietnia nisan апреля квітня',
  'mayo maio maggio maig mei maja mayıs mayis мая маи травня',
  'june juin junio junho giugno juny czerwca haziran июня июнь червня',
  'july juillet julio julho luglio juliol lipca temmuz июля июль липня',
  'augustus aout agosto ag augusti sierpnia agustos августа серпня',
  'september septembre septiembre setembro settembre setembre wrzesnia eylul сентября вересня',
  'october oktober octobre octubre outubro ottobre pazdziernika ekim октября жовтня',
  'november novembre noviembre novembro listopada kasım kasim ноября листопада',
  'december dezember decembre diciembre dezembro dicembre desembre desember grudnia aralık aralik декабря грудня',
];

const SHORTEST_ABBREVIATION = 3;

/** 1 to 12 for a folded word that begins the name of exactly one month. */
export function monthNamed(word: string): number | undefined {
  const sought = word.length < SHORTEST_ABBREVIATION ? ` ${word} ` : ` ${word}`;
  const months = MONTH_NAMES.flatMap((names, index) =>
    ` ${names} `.includes(sought) ? [index + 1] : [],
  );
  return months.length === 1 ? months[0] : undefined;
}
