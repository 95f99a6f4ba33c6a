import type { Translations } from '../en';

export const errors: Translations['errors'] = {
  database: {
    title: 'Deine Aufgaben wurden nicht geladen',
    message:
      'Nichts wurde gelöscht. Versuch es erneut, und schaffe Speicherplatz, falls es wieder passiert.',
  },
  newerDatabase: {
    title: 'Onehop braucht ein Update',
    message:
      'Deine Aufgaben stammen aus einer neueren Version und sind unverändert. Aktualisiere die App, um sie zu öffnen.',
  },
  crash: {
    title: 'Etwas ging schief',
    message: 'Deine gesicherten Aufgaben sind noch da. Versuch es erneut.',
  },
  codes: {
    failed: 'Das wurde nicht gesichert, und nichts hat sich geändert. Versuch es erneut.',
    outdated: 'Die Aufgabe hat sich inzwischen geändert. Schau noch einmal hin.',
    taskClosed:
      'Die Aufgabe ist inzwischen abgeschlossen. Öffne sie wieder, um die Änderungen zu sichern.',
    titleRequired: 'Gib der Aufgabe einen Titel',
    titleTooLong: 'Der Titel darf bis zu {{task.titleLength}} Zeichen haben',
    notesTooLong: 'Die Notizen dürfen bis zu {{task.notesLength, number}} Zeichen haben',
    typeUnchanged: 'Wähle einen anderen Typ',
    bitesRequired: 'Füge mindestens einen Happen hinzu',
    bitesUnchanged: 'Füge einen kleineren Happen hinzu oder ändere einen',
    biteTooLong: 'Ein Happen darf bis zu {{task.biteTitleLength}} Zeichen haben',
    tooManyBites: 'Ein Elefant hat bis zu {{task.biteCount}} Happen',
    tooFewOptions: 'Füge mindestens zwei Optionen hinzu',
    tooManyOptions: 'Eine Orange hat bis zu {{task.maxOptionCount}} Optionen',
    optionTooLong: 'Eine Option darf bis zu {{task.optionLabelLength}} Zeichen haben',
    optionsNotDistinct: 'Gib jeder Option einen eigenen Namen',
    defaultOptionRequired: 'Markiere eine Option als Vorgabe',
    deadlineRequired: 'Eine Orange braucht eine Frist',
    deadlineUnchanged: 'Wähle eine andere Frist',
    deadlineInPast: 'Wähle eine Frist in der Zukunft',
    deadlineBeforeStart: 'Die Frist darf nicht vor dem Start der Aufgabe liegen',
    reminderInPast: 'Wähle eine Erinnerung in der Zukunft',
    timeInPast: 'Wähle eine Zeit in der Zukunft',
    windowDaysRequired: 'Wähle mindestens einen Tag',
    windowEndNotAfterStart: 'Das Ende muss nach dem Anfang liegen',
    estimateRequired: 'Wähle eine Dauer',
    estimateOutOfRange: 'Gib ganze Minuten von 1 bis {{task.estimateMin}} ein',
    estimateNotSmaller: 'Wähle eine kürzere Dauer als bisher',
    contextNameRequired: 'Gib dem Kontext einen Namen',
    contextNameTooLong: 'Der Name darf bis zu {{contexts.nameLength}} Zeichen haben',
    contextNameDuplicate: 'Du hast schon einen Kontext mit diesem Namen',
    tooManyContexts: 'Du kannst bis zu {{contexts.count}} Kontexte haben',
  },
};
