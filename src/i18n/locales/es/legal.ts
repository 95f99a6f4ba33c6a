import type { Translations } from '../en';

export const legal: Translations['legal'] = {
  terms: {
    licence: {
      heading: 'Uso de Onehop',
      body: 'Puedes usar Onehop en los dispositivos que comparten tu cuenta de la tienda. También se aplican las condiciones de licencia estándar del App Store o de Google Play.',
    },
    subscription: {
      heading: 'Suscripción',
      body: 'Para añadir y cambiar tareas necesitas una suscripción mensual o anual. El precio indicado se carga a tu cuenta de la tienda al confirmar y en cada renovación.',
    },
    trial: {
      heading: 'Prueba gratuita',
      body: 'Si cumples los requisitos, el plan anual empieza con 14 días gratis. Después pasa a ser de pago, salvo que canceles al menos 24 horas antes de que acabe la prueba.',
    },
    cancelling: {
      heading: 'Cancelación y reembolsos',
      body: 'Cancela en tu cuenta de la tienda al menos 24 horas antes de la siguiente renovación. Conservas el acceso hasta el final del periodo pagado, y después puedes seguir leyendo tus tareas. La tienda gestiona los reembolsos.',
    },
    limits: {
      heading: 'Ten en cuenta',
      body: 'Tu teléfono puede retrasar o bloquear las notificaciones, así que no dependas solo de Onehop para nada crítico. No tenemos copia de tus tareas ni podemos recuperarlas. Tus derechos legales como consumidor no se ven afectados.',
    },
  },
  privacy: {
    tasks: {
      heading: 'Tus tareas se quedan en tu teléfono',
      body: 'No hay cuenta y no tenemos servidor. Las tareas, notas, contextos y ajustes se guardan solo en este dispositivo. Al eliminar la app, se eliminan.',
    },
    backups: {
      heading: 'Copias de seguridad',
      body: 'En iPhone, tu propia copia del dispositivo incluye tus tareas. En Android quedan fuera de las copias en la nube y pasan a un teléfono nuevo con una transferencia directa.',
    },
    display: {
      heading: 'Notificaciones y widget',
      body: 'Ambos se crean en tu teléfono. Muestran los títulos de las tareas a quien pueda ver tu pantalla.',
    },
    crashes: {
      heading: 'Informes de errores',
      body: 'Si hay un error, la app envía a Sentry el punto del código, la versión de la app y el modelo del teléfono. El informe no contiene títulos, notas ni identificadores.',
    },
    purchases: {
      heading: 'Compras',
      body: 'Apple o Google gestiona el pago y nunca vemos tus datos de pago. Las estadísticas de compra son anónimas y no se vinculan contigo.',
    },
  },
};
