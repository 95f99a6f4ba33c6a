import type { Translations } from '../en';

export const errors: Translations['errors'] = {
  database: {
    title: 'Tus tareas no se han cargado',
    message: 'No se ha borrado nada. Inténtalo de nuevo y libera espacio si vuelve a pasar.',
  },
  newerDatabase: {
    title: 'Onehop necesita actualizarse',
    message:
      'Tus tareas se guardaron con una versión más nueva y siguen intactas. Actualiza la app para abrirlas.',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Tus tareas guardadas están a salvo. Inténtalo de nuevo.',
  },
  codes: {
    failed: 'No se ha guardado y nada ha cambiado. Inténtalo de nuevo.',
    outdated: 'La tarea ha cambiado mientras tanto. Échale otro vistazo.',
    titleRequired: 'Ponle un título a la tarea',
    titleTooLong: 'El título admite hasta {{task.titleLength}} caracteres',
    notesTooLong: 'Las notas admiten hasta {{task.notesLength, number}} caracteres',
    typeUnchanged: 'Elige otro tipo',
    bitesRequired: 'Añade al menos un bocado',
    bitesUnchanged: 'Añade un bocado más pequeño o cambia alguno',
    biteTooLong: 'Cada bocado admite hasta {{task.biteTitleLength}} caracteres',
    tooManyBites: 'Un Elefante admite hasta {{task.biteCount}} bocados',
    tooFewOptions: 'Añade al menos dos opciones',
    tooManyOptions: 'Una Naranja admite hasta {{task.maxOptionCount}} opciones',
    optionTooLong: 'Cada opción admite hasta {{task.optionLabelLength}} caracteres',
    optionsNotDistinct: 'Dale a cada opción un nombre distinto',
    defaultOptionRequired: 'Marca una opción como plan B',
    deadlineRequired: 'Una Naranja necesita un plazo',
    deadlineUnchanged: 'Elige otro plazo',
    deadlineInPast: 'Elige un plazo futuro',
    deadlineBeforeStart: 'El plazo no puede ser anterior al inicio de la tarea',
    reminderInPast: 'Elige una hora futura para el recordatorio',
    delayInPast: 'Elige una hora futura',
    windowDaysRequired: 'Elige al menos un día',
    windowEndNotAfterStart: 'El final debe ser posterior al inicio',
    estimateRequired: 'Elige una duración',
    estimateOutOfRange: 'Escribe minutos enteros, de 1 a {{task.estimateMin}}',
    estimateNotSmaller: 'Elige una duración menor que la actual',
    contextNameRequired: 'Ponle un nombre al contexto',
    contextNameTooLong: 'El nombre admite hasta {{contexts.nameLength}} caracteres',
    contextNameDuplicate: 'Ya tienes un contexto con ese nombre',
    tooManyContexts: 'Puedes tener hasta {{contexts.count}} contextos',
  },
};
