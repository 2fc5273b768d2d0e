import type { general as english } from '../en/general';

export const general: typeof english = {
  app: { name: 'Salud Crediticia', nameStart: 'Salud', nameEnd: 'Crediticia' },
  action: {
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    dismiss: 'Cerrar aviso',
    retry: 'Reintentar',
    goHome: 'Ir al inicio',
  },
  unit: {
    months_one: '{{number}} mes',
    months_other: '{{number}} meses',
    years_one: '{{number}} año',
    years_other: '{{number}} años',
    yearsAndMonths: '{{years}} y {{months}}',
    underAMonth: 'menos de un mes',
    underAYear: 'menos de un año',
    points_one: '{{number}} punto',
    points_other: '{{number}} puntos',
    latePayments_one: '{{number}} pago atrasado',
    latePayments_other: '{{number}} pagos atrasados',
  },
  band: { poor: 'Bajo', fair: 'Regular', good: 'Bueno', excellent: 'Excelente' },
  dimension: {
    incomeCapacity: 'Capacidad de ingresos',
    debtRisk: 'Riesgo de deuda',
    jobStability: 'Estabilidad laboral',
    creditHistory: 'Historial crediticio',
    assetCoverage: 'Cobertura de activos',
  },
  disclaimer: {
    title: 'Aviso de uso',
    heading: 'Entiende tu salud crediticia',
    lead: 'En cinco pasos breves obtienes un puntaje de 300 a 900, su explicación y qué hacer después.',
    educationalTitle: 'Para uso educativo',
    educational:
      'El resultado es una estimación basada en tus respuestas. No es un puntaje crediticio oficial ni una oferta financiera.',
    lendersTitle: 'Cada entidad decide',
    lenders:
      'Los bancos y otras entidades usan sus propios datos y criterios. Nada de lo que hagas aquí afecta a tu crédito real.',
    privateTitle: 'Todo queda en tu dispositivo',
    private:
      'No necesitas cuenta, conexión ni dar tu nombre. Puedes eliminarlo todo cuando quieras.',
    accept: 'Entiendo',
    footer:
      'Estimación educativa basada en tus respuestas. No es un puntaje crediticio oficial ni una oferta financiera.',
  },
  home: {
    empty: 'Aún no hay evaluaciones',
    emptyLead: 'Cinco pasos breves, unos dos minutos.',
    seeResult: 'Ver por qué y qué hacer',
    start: 'Empezar evaluación',
    resume: 'Continuar borrador',
    startOver: 'Empezar de nuevo',
    historyCaption_zero: 'Aquí quedarán tus resultados',
    historyCaption_one: '{{number}} evaluación',
    historyCaption_other: '{{number}} evaluaciones',
    glossaryCaption: 'TAE, tasa de interés, puntaje…',
    settingsCaption: 'Idioma y tus datos',
  },
  draft: {
    title: 'Tienes un borrador',
    message:
      'Vas por el paso {{step}} de 5. Si empiezas de nuevo, se descartará lo que respondiste.',
    discardAndStart: 'Descartar y empezar',
    discard: 'Descartar borrador',
    discardCaption: 'Tus resultados se conservan',
    discardTitle: '¿Descartar el borrador?',
    discardMessage: 'Se eliminará lo que respondiste. No se puede deshacer.',
    discardConfirm: 'Descartar',
    gone: 'Este borrador ya se completó o se descartó.',
  },
  history: {
    title: 'Historial',
    deleteRow: 'Eliminar {{score}} del {{date}}',
    deleteTitle: '¿Eliminar esta evaluación?',
    deleteMessage:
      'Se eliminará la evaluación del {{date}}, con su puntaje de {{score}} y sus respuestas. No se puede deshacer.',
  },
  glossary: {
    title: 'Glosario',
    search: 'Buscar términos',
    clear: 'Borrar búsqueda',
    showAll: 'Ver todos los términos',
    noMatch: 'Ningún término coincide',
    example: 'Ejemplo',
    related: 'Términos relacionados',
    lookUp: '{{term}}: abrir en el glosario',
  },
  settings: {
    title: 'Ajustes',
    language: 'Idioma',
    yourData: 'Tus datos',
    assessments: 'Evaluaciones',
    draft: 'Borrador',
    noDraft: 'Ninguno',
    deviceOnly:
      'Se guardan solo en este dispositivo. No hay cuenta, conexión ni copia de seguridad: si desinstalas la app, se eliminan.',
    browserOnly:
      'Se guardan solo en este dispositivo, en este navegador. No hay cuenta, conexión ni copia de seguridad: si borras los datos del sitio o desinstalas la app, se eliminan.',
    deleteAll: 'Eliminar todos los datos',
    deleteAllCaption: 'Todo menos tu idioma',
    deleteAllTitle: '¿Eliminar todos los datos?',
    deleteAllMessage:
      'Se eliminarán de este dispositivo todas las evaluaciones y el borrador, si lo hay. Solo se conserva tu idioma. No se puede deshacer.',
    about: 'Acerca de la app',
    viewDisclaimer: 'Ver aviso de uso',
    viewDisclaimerCaption: 'Qué es esta estimación y qué no',
    aboutText:
      'Salud Crediticia es una app gratuita para aprender cómo se evalúa el crédito de una persona. Su fórmula es abierta: cada resultado muestra su cálculo. No tiene anuncios ni recomienda productos.',
    version: 'Versión {{version}}',
  },
  storage: {
    saveFailed: 'No se pudo guardar; libera espacio',
    deleteFailed: {
      record:
        'No se pudo eliminar: sigue en este dispositivo. Libera espacio y la app volverá a intentarlo.',
      everything: 'No se pudo eliminar: tus datos siguen en este dispositivo. Inténtalo de nuevo.',
    },
    lost: {
      everything: 'Tus datos estaban dañados y no se pudieron leer, así que la app se restableció.',
      history: 'Tu historial de evaluaciones estaba dañado y no se pudo recuperar.',
      assessments_one: 'Se perdió {{number}} evaluación que estaba dañada.',
      assessments_other: 'Se perdieron {{number}} evaluaciones que estaban dañadas.',
      draft: 'Se perdió tu borrador, que estaba dañado.',
      settings: 'Algunos ajustes estaban dañados y se restablecieron.',
    },
    restKept: 'Todo lo demás se conservó.',
    unreadable: {
      title: 'No se pudieron leer tus datos',
      message: 'No se cambió ni se eliminó nada. Inténtalo de nuevo o reinicia tu dispositivo.',
    },
    newer: {
      title: 'Necesitas una versión más reciente',
      message:
        'Tus datos se guardaron con una versión más nueva. No se cambió ni se eliminó nada. Actualiza la app para abrirlos.',
    },
  },
  crash: {
    title: 'Algo salió mal',
    message: 'No se pudo mostrar esta pantalla. Tus datos guardados están intactos.',
  },
};
