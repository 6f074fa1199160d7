import { defineStrings } from '../defineStrings';

export const panelFailures = defineStrings({
  en: {
    signInRefused: 'The server did not accept this login.',
    refused: 'The server refused this.',
    outcomeUnknown:
      'The server’s answer never arrived, so the change may still finish. Check before trying again.',
    replyNotUnderstood: 'The server’s reply was not understood.',
    alreadyExists: '%{name} already exists.',
    notFound: '%{name} is no longer there.',
    changedMeanwhile: '%{name} was changed on the server in the meantime. Nothing was saved.',
  },
  es: {
    signInRefused: 'El servidor no aceptó estas credenciales.',
    refused: 'El servidor lo rechazó.',
    outcomeUnknown:
      'La respuesta del servidor no llegó, así que el cambio aún podría completarse. Compruébalo antes de repetirlo.',
    replyNotUnderstood: 'No se entendió la respuesta del servidor.',
    alreadyExists: '%{name} ya existe.',
    notFound: '%{name} ya no existe.',
    changedMeanwhile: '%{name} cambió en el servidor mientras tanto. No se guardó nada.',
  },
});
