import type { Translations } from '../en';

export const legal: Translations['legal'] = {
  terms: {
    licence: {
      heading: 'Nutzung von Onehop',
      body: 'Du darfst Onehop auf den Geräten nutzen, die dein Store-Konto teilen. Zusätzlich gelten die Standard-Lizenzbedingungen des App Store oder von Google Play.',
    },
    subscription: {
      heading: 'Abo',
      body: 'Zum Anlegen und Ändern von Aufgaben brauchst du ein Monats- oder Jahresabo. Dein Store-Konto wird bei der Bestätigung und bei jeder Verlängerung mit dem angezeigten Preis belastet.',
    },
    trial: {
      heading: 'Gratis testen',
      body: 'Wenn du berechtigt bist, beginnt das Jahresabo mit 14 Gratistagen. Danach wird es kostenpflichtig, außer du kündigst mindestens 24 Stunden vor Ende des Tests.',
    },
    cancelling: {
      heading: 'Kündigung und Erstattung',
      body: 'Kündige in deinem Store-Konto mindestens 24 Stunden vor der nächsten Verlängerung. Der Zugang bleibt bis zum Ende des bezahlten Zeitraums, und deine Aufgaben bleiben danach lesbar. Erstattungen wickelt der Store ab.',
    },
    limits: {
      heading: 'Gut zu wissen',
      body: 'Dein Telefon kann Mitteilungen verzögern oder blockieren. Verlass dich bei Wichtigem deshalb nicht allein auf Onehop. Wir haben keine Kopie deiner Aufgaben und können sie nicht wiederherstellen. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
    },
  },
  privacy: {
    tasks: {
      heading: 'Deine Aufgaben bleiben bei dir',
      body: 'Es gibt kein Konto, und wir haben keinen Server. Aufgaben, Notizen, Kontexte und Einstellungen liegen nur auf diesem Gerät. Mit der App werden auch sie gelöscht.',
    },
    backups: {
      heading: 'Backups',
      body: 'Auf dem iPhone enthält dein eigenes Geräte-Backup deine Aufgaben. Unter Android fehlen sie im Cloud-Backup und ziehen bei einer direkten Übertragung auf ein neues Telefon mit um.',
    },
    display: {
      heading: 'Mitteilungen und Widget',
      body: 'Beides entsteht auf deinem Telefon. Wer deinen Bildschirm sieht, sieht dort auch Aufgabentitel.',
    },
    crashes: {
      heading: 'Fehlerberichte',
      body: 'Bei einem Fehler sendet die App die Stelle im Code, die App-Version und das Telefonmodell an Sentry. Ein Bericht enthält keine Titel, Notizen oder Kennungen.',
    },
    purchases: {
      heading: 'Käufe',
      body: 'Apple oder Google wickelt die Zahlung ab, und wir sehen deine Zahlungsdaten nie. Kaufstatistiken sind anonym und nicht mit dir verknüpft.',
    },
  },
};
