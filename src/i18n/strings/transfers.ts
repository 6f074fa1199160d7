import { defineStrings } from '../defineStrings';

export const transfers = defineStrings({
  en: {
    title: 'Transfers',
    show: 'Shows all transfers',
    keptUntil: 'Downloads are removed from the app when you leave this server. Save what you need.',
    waiting: 'Waiting',
    percent: '%{count}%',
    running: {
      upload: { one: 'Uploading %{name}', other: 'Uploading %{count} files' },
      download: { one: 'Downloading %{name}', other: 'Downloading %{count} files' },
    },
    done: { upload: 'Uploaded', download: 'Downloaded' },
    finished: {
      upload: { one: 'Uploaded %{name}', other: 'Uploaded %{count} files' },
      download: { one: 'Downloaded %{name}', other: 'Downloaded %{count} files' },
      mixed: 'Finished %{count} transfers',
    },
    ready: '%{name} is ready',
    failed: { one: '1 transfer failed', other: '%{count} transfers failed' },
    share: 'Save or share %{name}',
    retry: 'Try %{name} again',
    cancel: 'Cancel %{name}',
    remove: 'Remove %{name} from the list',
    retryAll: 'Try all again',
    tooMany: 'Download up to %{count} files at once, or compress them first.',
    cancelAll: 'Cancel all',
    clear: 'Clear the list',
    leave: {
      running: {
        title: { one: 'Stop 1 transfer?', other: 'Stop %{count} transfers?' },
        message:
          'Leaving this server stops its transfers. Files that were being replaced stay as they were.',
      },
      unsaved: {
        title: { one: 'Leave 1 download unsaved?', other: 'Leave %{count} downloads unsaved?' },
        message: 'Downloads are removed from the app when you leave this server.',
      },
      confirm: 'Leave',
      stay: 'Stay',
    },
  },
  es: {
    title: 'Transferencias',
    show: 'Muestra todas las transferencias',
    keptUntil:
      'Las descargas se borran de la app al salir de este servidor. Guarda lo que necesites.',
    waiting: 'En espera',
    percent: '%{count} %',
    running: {
      upload: { one: 'Subiendo %{name}', other: 'Subiendo %{count} archivos' },
      download: { one: 'Descargando %{name}', other: 'Descargando %{count} archivos' },
    },
    done: { upload: 'Subido', download: 'Descargado' },
    finished: {
      upload: { one: 'Se subió %{name}', other: 'Se subieron %{count} archivos' },
      download: { one: 'Se descargó %{name}', other: 'Se descargaron %{count} archivos' },
      mixed: 'Terminaron %{count} transferencias',
    },
    ready: '%{name} está listo',
    failed: { one: 'Falló 1 transferencia', other: 'Fallaron %{count} transferencias' },
    share: 'Guardar o compartir %{name}',
    retry: 'Reintentar %{name}',
    cancel: 'Cancelar %{name}',
    remove: 'Quitar %{name} de la lista',
    retryAll: 'Reintentar todas',
    tooMany: 'Descarga hasta %{count} archivos a la vez, o comprímelos antes.',
    cancelAll: 'Cancelar todas',
    clear: 'Vaciar la lista',
    leave: {
      running: {
        title: { one: '¿Detener 1 transferencia?', other: '¿Detener %{count} transferencias?' },
        message:
          'Al salir de este servidor se detienen sus transferencias. Lo que se iba a reemplazar queda como estaba.',
      },
      unsaved: {
        title: {
          one: '¿Salir sin guardar 1 descarga?',
          other: '¿Salir sin guardar %{count} descargas?',
        },
        message: 'Las descargas se borran de la app al salir de este servidor.',
      },
      confirm: 'Salir',
      stay: 'Quedarme',
    },
  },
});
