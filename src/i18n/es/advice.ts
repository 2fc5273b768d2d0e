import type { advice as english } from '../en/advice';

export const advice: typeof english = {
  advice: {
    general: 'Las cinco dimensiones',
    thisWeek: 'Esta semana',
    more: 'Estrategia y acciones',
    weekWithNoSpare:
      'Si no te sobra nada, el presupuesto va antes que el ahorro. Anota tus gastos esenciales y busca uno que puedas bajar.',
  },
  move: {
    trimExpenses: 'Gasta {{amount}} menos al mes',
    lowerCardUse: 'Paga tus tarjetas hasta bajar al {{cardUse}}',
    lowerCardUseWithoutDebt: 'Limita el uso de tus tarjetas al {{cardUse}}',
    payOnTime: 'Paga a tiempo durante 12 meses',
    lengthenHistory: 'Mantén tu historial limpio un año más',
    startHistory: 'Construye tu primer año de historial, sin atrasos',
    save: 'Ahorra {{amount}} al mes durante seis meses',
    repayDebt: 'Paga {{amount}} extra de tu deuda en un año',
    clearDebt: 'Liquida tu deuda de {{amount}} en un año',
    drawPension: 'Suma un año más cobrando tu pensión',
    afterTrimming: 'Después de gastar menos',
    onHold: 'Para más adelante, cuando te sobre algo cada mes',
    onlyIfNeeded: 'Solo con un crédito que de verdad necesites',
    lowerIsBetter: 'Ya estás dentro de lo recomendado, y menos es aún mejor',
    noPointsYet: 'Aún no suma puntos, pero va primero',
  },
  caution: {
    deficitWithDebt:
      'Cada mes gastas {{shortfall}} más de lo que recibes. Cubre primero lo esencial, llama a tus acreedores antes del próximo vencimiento y busca asesoría gratuita sobre deudas.',
    deficitWithoutDebt:
      'Cada mes gastas {{shortfall}} más de lo que recibes. Cubre primero lo esencial, avisa pronto si no puedes pagar una factura y busca asesoría financiera gratuita.',
    heavyPayments:
      'Los pagos de deudas se llevan el {{paymentsPct}} de tus ingresos. Las entidades suelen preferir que no pasen del 35–40\u00a0%.',
    latePayments:
      'Tuviste {{latePayments}} en los últimos 12 meses. Un atraso puede figurar durante años en tu informe de crédito.',
    cardNearLimit: 'Usas el {{cardUse}} del límite de tus tarjetas: te queda poco o ningún margen.',
    thinSavings: 'Tus ahorros cubren menos de un mes de gastos esenciales.',
  },
  cause: {
    essentialsExceedIncome: {
      opening: 'Lo esencial te cuesta {{expenses}} al mes, más de lo que recibes ({{income}}).',
      week: 'Prioriza vivienda, comida y salud. Avisa pronto si no puedes pagar una factura y pregunta en una asesoría gratuita qué ayudas podrías pedir.',
    },
    paymentsCauseDeficit: {
      opening:
        'Tus ingresos cubren lo esencial, pero tras pagar {{payments}} de deudas te faltan {{shortfall}} cada mes.',
      week: 'Cubre primero lo esencial, llama a tus acreedores antes del próximo vencimiento y pide cita en una asesoría gratuita sobre deudas.',
    },
    breakingEven: {
      opening:
        'Recibes {{income}} al mes y todo tiene ya destino, así que no queda nada para un imprevisto.',
      week: 'Revisa las facturas del mes pasado y busca una que puedas bajar.',
    },
    thinFromExpenses: {
      opening:
        'Lo esencial se lleva el {{expensesPct}} de tus ingresos y terminas el mes con {{spare}}.',
      week: 'Compara tus dos facturas más altas con otras ofertas y pide que te mejoren una de las tarifas.',
    },
    thinFromPayments: {
      opening:
        'Los pagos de deudas se llevan el {{paymentsPct}} de tus ingresos y terminas el mes con {{spare}}.',
      week: 'Anota cuándo terminas de pagar cada deuda. Desde entonces, el dinero de esa cuota queda libre, si no asumes otra.',
    },
    paymentsHalfOfIncome: {
      opening:
        'Destinas {{payments}} al mes a deudas, el {{paymentsPct}} de tus ingresos. Dedicarles la mitad o más es difícil de sostener para cualquiera.',
      week: 'Pide cita en una asesoría gratuita sobre deudas y habla con tus acreedores antes del próximo vencimiento.',
    },
    noCardNoPayments: {
      opening:
        'No tienes tarjeta ni pagos de deudas, y eso te da seguridad. Esta cifra se queda en {{score}} solo porque, sin tarjeta, la fórmula supone un uso del 70\u00a0%.',
      week: 'Aquí no hay nada que corregir, y no hace falta sacar una tarjeta por los puntos. Comprueba que en tu informe de crédito no haya cuentas que no reconozcas.',
    },
    noCard: {
      opening:
        'Tus pagos son el {{paymentsPct}} de tus ingresos, dentro de lo recomendado. Como no tienes tarjeta, la fórmula supone un uso del 70\u00a0%, y eso baja esta cifra.',
      week: 'Anota la tasa de cada deuda y cuándo terminas de pagarla. No hace falta sacar una tarjeta por los puntos.',
    },
    noCardHeavyPayments: {
      opening:
        'Tus pagos son el {{paymentsPct}} de tus ingresos, y las entidades suelen preferir que no pasen del 35–40\u00a0%. Además, como no tienes tarjeta, la fórmula supone un uso del 70\u00a0%.',
      week: 'Anota la tasa de cada deuda y cuándo terminas de pagarla. Espera antes de asumir otra.',
    },
    cardAtLimit: {
      opening:
        'Usas el {{cardUse}} del límite de tus tarjetas. En el límite o cerca de él, los intereses crecen rápido y no queda margen para imprevistos.',
      week: 'Deja las tarjetas en casa y quítalas de tus apps, para que ninguna compra nueva aumente el saldo.',
    },
    paymentsOnly: {
      opening:
        'Tu uso de tarjetas, del {{cardUse}}, está dentro de lo recomendado. Tus pagos son el {{paymentsPct}} de tus ingresos: si ese porcentaje baja, esta cifra sube.',
      week: 'Anota la tasa de cada deuda y cuándo terminas de pagarla. Espera antes de asumir otra.',
    },
    paymentsAndCardUse: {
      opening:
        'Tus pagos son el {{paymentsPct}} de tus ingresos y usas el {{cardUse}} del límite de tus tarjetas. Las dos cosas bajan esta cifra.',
      week: 'Haz una pausa en las compras con tarjeta y ordena tus deudas de mayor a menor tasa.',
    },
    cardUseOnly: {
      opening:
        'Usas el {{cardUse}} del límite de tus tarjetas, y lo recomendado es el 30\u00a0% o menos. Si das de baja una tarjeta ya pagada, ese porcentaje sube, pero aun así puede convenirte.',
      week: 'Haz una pausa en las compras con la tarjeta que esté más cerca de su límite. No hace falta dejar saldo pendiente para crear historial.',
    },
    unemployed: {
      opening:
        'Como ahora no tienes empleo, la fórmula da 0 a esta dimensión. Eso refleja tu presente, no tus posibilidades.',
      week: 'Averigua qué ayudas puedes pedir e inscríbete en un servicio público y gratuito de empleo.',
    },
    student: {
      opening:
        'Llevas {{tenure}} en tus estudios actuales. La fórmula parte de una base baja porque en esta etapa es normal no tener aún ingresos estables.',
      week: 'Reúne comprobantes de cualquier beca, ayuda o trabajo a tiempo parcial. Tus estudios importan más que los puntos.',
    },
    temporary: {
      opening:
        'Llevas {{tenure}} en un empleo temporal, que la fórmula considera menos estable. Con un empleo mejor, los meses volverían a cero, y aun así valdría la pena.',
      week: 'Pregunta qué pasará cuando termine tu contrato, y guarda juntos tus contratos y recibos de sueldo.',
    },
    self_employed: {
      opening:
        'Llevas {{tenure}} trabajando por tu cuenta. La fórmula parte de una base más baja cuando los ingresos pueden variar, por bien que vaya el negocio.',
      week: 'Reúne tus declaraciones de impuestos y un año de movimientos bancarios: con eso demuestras tus ingresos.',
    },
    permanent: {
      opening:
        'Tu empleo es fijo, pero aún reciente: llevas {{tenure}}. Esta cifra sube sola con el tiempo. Con un empleo mejor, los meses volverían a cero, y aun así valdría la pena.',
      week: 'Guarda juntos tu contrato y tus últimos recibos de sueldo, por si te los piden.',
    },
    retired: {
      opening:
        'Una pensión es un ingreso estable. Llevas {{tenure}} cobrando la tuya, y esta cifra sube sola cada mes.',
      week: 'Descarga el último comprobante de tu pensión: con él demuestras tus ingresos.',
    },
    noHistory: {
      opening:
        'Aún no tienes historial crediticio, así que la fórmula fija esta cifra en 20. Es una página en blanco, no una mala nota.',
      week: 'Pide tu informe a un buró de crédito para ver si ya figura alguna factura a tu nombre. No hay prisa por pedir crédito.',
    },
    noHistoryYetWithCredit: {
      opening:
        'Indicaste que no tienes historial crediticio, así que la fórmula fija esta cifra en 20. Puede que el crédito que ya usas lo esté creando.',
      week: 'Pide tu informe a un buró de crédito. Si aparece alguna cuenta, repite esta evaluación con ese dato.',
    },
    cleanButShort: {
      opening:
        'No tienes atrasos. Tu historial aún es corto ({{historyLength}}), y eso se arregla con el tiempo.',
      week: 'Activa un recordatorio o un pago automático para cada vencimiento, y así evitarás atrasos.',
    },
    oneLate: {
      opening:
        'Tuviste un pago atrasado en los últimos 12 meses, en un historial de {{historyLength}}. Hasta que cumpla un año, ese atraso le resta 15 a esta cifra.',
      week: 'Comprueba que esa cuenta esté al día y pon un recordatorio para cada vencimiento.',
    },
    severalLate: {
      opening:
        'Tuviste {{latePayments}} en los últimos 12 meses, y cada uno le resta 15 a esta cifra. A las entidades les preocupa más un hábito que un descuido.',
      week: 'Pide que tus pagos venzan justo después de que cobres y pon un recordatorio para cada uno.',
    },
    fourOrMoreLate: {
      opening:
        'Tuviste {{latePayments}} en los últimos 12 meses. La fórmula solo cuenta hasta cuatro, pero las entidades los cuentan todos.',
      week: 'Llama a cada entidad para acordar un plan que puedas cumplir. Una asesoría gratuita sobre deudas puede ayudarte a prepararlo.',
    },
    goodCushionLargeDebt: {
      opening:
        'Tus ahorros de {{savings}} cubren {{cushion}} de gastos esenciales: es un buen colchón. Esta cifra no es más alta solo porque tu deuda, de {{debt}}, los supera.',
      week: 'Conserva el colchón. Averigua qué deuda tiene la tasa más alta y si cobran por pagarla antes.',
    },
    mortgageSizedDebt: {
      opening:
        'Tu deuda de {{debt}} equivale a tres años de tus ingresos o más, como suele pasar con una hipoteca. Tus ahorros más la mitad de tus otros bienes cubren el {{coverage}}. Con una deuda así, esta cifra cambia despacio.',
      week: 'Si es una hipoteca, comprueba que incluiste la vivienda en «Otros bienes». Tu meta es un colchón para lo esencial, no cubrir toda la deuda.',
    },
    tinyDebt: {
      opening:
        'Tu deuda es de solo {{debt}}, no más de lo que recibes en un mes. Mientras tus ahorros no la cubran, hasta una deuda pequeña baja esta cifra.',
      week: 'Pregunta el monto exacto para liquidarla y ponte una fecha como meta.',
    },
    assetsNotCash: {
      opening:
        'Tus ahorros y la mitad de tus otros bienes cubren el {{coverage}} de lo que debes. La mayor parte de lo que tienes, {{otherAssets}}, no es dinero disponible, y por eso solo cuenta la mitad.',
      week: 'No hace falta vender nada. Programa una transferencia a tus ahorros para el día en que cobras.',
    },
    nothingSaved: {
      opening:
        'No tienes ahorros y debes {{debt}}, así que un imprevisto podría convertirse en más deuda.',
      week: 'Abre una cuenta aparte y sin comisiones para ahorrar, y haz un primer depósito, por pequeño que sea.',
    },
    smallCushion: {
      opening:
        'Tienes {{savings}} de ahorro. Con la mitad de tus otros bienes, si los hay, cubres el {{coverage}} de lo que debes.',
      week: 'Programa una transferencia a tus ahorros para el día en que cobras.',
    },
    strongDespiteLateness: {
      opening:
        'Todas tus dimensiones están en 70 o más, pero tuviste {{latePayments}} en los últimos 12 meses. Una entidad le daría a eso más peso que esta estimación.',
      week: 'Comprueba que todas tus cuentas estén al día y activa un recordatorio o un pago automático en cada una.',
    },
    strongWithSmallCushion: {
      opening:
        'Todas tus dimensiones están en 70 o más. Tus ahorros cubren {{cushion}} de gastos esenciales, y lo recomendado es de tres a seis meses.',
      week: 'Programa una transferencia a tus ahorros para el día en que cobras.',
    },
    strong: {
      opening: 'Todas tus dimensiones están en 70 o más y terminas cada mes con {{spare}}.',
      week: 'Pide tu informe de crédito y comprueba que todo lo que aparece sea tuyo y correcto.',
    },
  },
};
