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
    unreachable:
      '%{host} could not be reached on port %{port}. Check your connection and try again.',
    certificateMismatch:
      'A transfer with %{host} showed a different certificate, so it was stopped.',
    cannotListen: 'This phone could not open a port for active FTP. Turn passive mode on.',
    uploadNeedsFullBuild: 'Uploads larger than %{limit} need a full build of Hostkeel.',
    sourceChanged:
      'The file changed while it was being sent, so the upload was stopped. Try again.',
    unsendable: 'The username or token has a character that cannot be sent. Type it again.',
    replyDamaged: 'The reply from %{host} could not be read. Check the port and try again.',
    cancelled: 'Cancelled.',
    storageUnreadable:
      'The data saved on this phone could not be read, and was left untouched. If you went back to an older Hostkeel, update it.',
    unexpected: 'Something unexpected went wrong. Try again.',
    phoneWriteFailed: '%{name} could not be stored on this phone. Free some space and try again.',
    phoneReadFailed: '%{name} could not be read on this phone. Choose it again.',
    feedbackNotSent: 'Could not send, try later',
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
    unreachable:
      'No se pudo conectar con %{host} en el puerto %{port}. Revisa tu conexión e inténtalo de nuevo.',
    certificateMismatch:
      'Una transferencia con %{host} mostró otro certificado, así que se detuvo.',
    cannotListen:
      'Este teléfono no pudo abrir un puerto para el FTP activo. Activa el modo pasivo.',
    uploadNeedsFullBuild:
      'Las subidas de más de %{limit} necesitan una versión completa de Hostkeel.',
    sourceChanged:
      'El archivo cambió mientras se enviaba, así que se detuvo la subida. Inténtalo de nuevo.',
    unsendable:
      'El usuario o el token tiene un carácter que no se puede enviar. Escríbelo de nuevo.',
    replyDamaged: 'No se pudo leer la respuesta de %{host}. Revisa el puerto e inténtalo de nuevo.',
    cancelled: 'Cancelado.',
    storageUnreadable:
      'No se pudieron leer los datos guardados en este teléfono y se dejaron intactos. Si volviste a una versión anterior de Hostkeel, actualízala.',
    unexpected: 'Ocurrió algo inesperado. Inténtalo de nuevo.',
    phoneWriteFailed: 'No se pudo guardar %{name} en este teléfono. Libera espacio y reinténtalo.',
    phoneReadFailed: 'No se pudo leer %{name} en este teléfono. Vuelve a elegirlo.',
    feedbackNotSent: 'No se pudo enviar, inténtalo más tarde',
  },
});
