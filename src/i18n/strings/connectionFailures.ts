import { defineStrings } from '../defineStrings';

export const connectionFailures = defineStrings({
  en: {
    offline: 'You are offline. Nothing was sent.',
    unknownHost: 'No server named %{host} was found. Check the spelling.',
    portClosed:
      '%{host} does not accept connections on port %{port}. Check the port, or try another network.',
    timeout: '%{host} did not answer in time. Check your connection and try again.',
    connectionLost: 'The connection to %{host} was lost. Try again.',
    tlsFailed:
      'A secure connection to %{host} on port %{port} could not be made. Nothing was sent.',
    certificateUntrusted:
      'The certificate of %{host} could not be verified. Your login was not sent.',
    certificateChanged: 'The certificate of %{host} has changed. Your login was not sent.',
    needsFullBuild:
      'FTP and self-signed certificates need a full build of Hostkeel. This preview reaches only panels with a valid certificate.',
    replyTooLarge: 'The server’s reply is larger than %{limit}, so it was refused.',
    cancelled: 'Cancelled.',
    storageUnreadable:
      'The data saved on this phone could not be read, and was left untouched. If you went back to an older Hostkeel, update it.',
    unexpected: 'Something unexpected went wrong. Try again.',
  },
  es: {
    offline: 'No hay conexión. No se envió nada.',
    unknownHost: 'No se encontró ningún servidor llamado %{host}. Revisa cómo está escrito.',
    portClosed:
      '%{host} no acepta conexiones en el puerto %{port}. Revisa el puerto o prueba otra red.',
    timeout: '%{host} no respondió a tiempo. Revisa tu conexión e inténtalo de nuevo.',
    connectionLost: 'Se perdió la conexión con %{host}. Inténtalo de nuevo.',
    tlsFailed:
      'No se pudo establecer una conexión segura con %{host} en el puerto %{port}. No se envió nada.',
    certificateUntrusted:
      'No se pudo verificar el certificado de %{host}. No se enviaron tus credenciales.',
    certificateChanged: 'El certificado de %{host} ha cambiado. No se enviaron tus credenciales.',
    needsFullBuild:
      'El FTP y los certificados autofirmados necesitan una versión completa de Hostkeel. Esta vista previa solo llega a paneles con un certificado válido.',
    replyTooLarge: 'La respuesta del servidor supera %{limit}, así que se rechazó.',
    cancelled: 'Cancelado.',
    storageUnreadable:
      'No se pudieron leer los datos guardados en este teléfono y se dejaron intactos. Si volviste a una versión anterior de Hostkeel, actualízala.',
    unexpected: 'Ocurrió algo inesperado. Inténtalo de nuevo.',
  },
});
