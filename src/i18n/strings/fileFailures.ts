import { defineStrings } from '../defineStrings';

export const fileFailures = defineStrings({
  en: {
    notFtp: 'What answers at %{host} on port %{port} is not an FTP server. Check the FTP port.',
    ftpNoTls: '%{host} does not offer encrypted FTP. Your login was not sent.',
    ftpNeedsTls: 'This server accepts only encrypted FTP. Turn encryption on for this server.',
    ftpDataNotSecured:
      'The server would not encrypt the transfer, so it was stopped. Use the panel for files instead.',
    ftpBusy: 'The server has too many FTP connections. Close other FTP apps and try again.',
    ftpUnavailable: 'The FTP server is not taking logins right now. Try again later.',
    listingCut: '%{name} holds more items than the server will list. Delete or move some first.',
    ftpNoPassword: 'An API token does not work for FTP. Add an FTP password to this server.',
    ftpPasswordRefused: 'The server did not accept the FTP password.',
    passiveDataFailed:
      'The FTP data connection did not get through. Try turning passive mode off for this server.',
    activeDataFailed:
      'The FTP data connection did not get through. Try turning passive mode on for this server.',
    transferIncomplete: 'The connection failed before all of %{name} had arrived. Try again.',
    accountFull: 'The account is out of space, so %{name} was not saved. Free up space first.',
    permissionDenied: 'The server denies access to %{name}. Check its permissions.',
    folderNotEmpty: 'Folder is not empty',
    notAFile: '%{name} is a folder.',
    notAFolder: '%{name} is not a folder.',
    cannotReplace: '%{name} already exists and cannot be replaced by this. Choose another name.',
    intoItself: '%{name} cannot go inside itself.',
    folderIsLink: '%{name} is a link to another folder. Go to that folder itself.',
    linkUnresolved:
      '%{name} is a link, and where it leads is unknown. Open the file that it points to instead.',
    fileTooLarge: '%{name} is larger than %{limit}. Download it instead.',
    notUtf8: '%{name} is not UTF-8 text. Saving it here would damage it, so it is read-only.',
    notTried: 'The job stopped before it got to this item.',
    homeNotEmptied: 'The home folder holds the whole account, so it cannot be emptied.',
    binaryFile: '%{name} is not a text file. Download it instead.',
    tokenDownloadLimit:
      '%{name} is too large to read with an API token. Add an FTP password, or sign in with the account password.',
    tailNeedsFtp: 'Reading only the end of a file as large as %{name} needs FTP.',
    originalSetAside:
      'The connection failed while %{name} was being replaced. Try again now. If it is missing later, rename %{aside} in the same folder to get it back.',
    nameUnsafe:
      'Over this connection the server could mistake the name “%{name}” for another, so nothing was done.',
    nameInvalid: 'A name cannot hold a slash, or be just one or two dots.',
    nameTooLong: 'This name is too long.',
    outsideHome: 'This path leads out of the account’s home folder.',
    nestedTooDeep: '%{name} is more than %{count} folders deep.',
    modeInvalid: 'Enter three digits from 0 to 7, such as 644.',
    modeNotApplied: 'The server set %{name} to %{actual} instead of %{wanted}.',
  },
  es: {
    notFtp:
      'Lo que responde en %{host} en el puerto %{port} no es un servidor FTP. Revisa el puerto FTP.',
    ftpNoTls: '%{host} no ofrece FTP cifrado. No se enviaron tus credenciales.',
    ftpNeedsTls: 'Este servidor solo acepta FTP cifrado. Activa el cifrado para este servidor.',
    ftpDataNotSecured:
      'El servidor no quiso cifrar la transferencia, así que se detuvo. Usa el panel para los archivos.',
    ftpBusy:
      'El servidor tiene demasiadas conexiones FTP. Cierra otras apps de FTP e inténtalo de nuevo.',
    ftpUnavailable: 'El servidor FTP no acepta accesos ahora. Inténtalo más tarde.',
    listingCut:
      '%{name} tiene más elementos de los que el servidor muestra. Elimina o mueve algunos primero.',
    ftpNoPassword: 'Un token de API no sirve para FTP. Añade una contraseña FTP a este servidor.',
    ftpPasswordRefused: 'El servidor no aceptó la contraseña FTP.',
    passiveDataFailed:
      'La conexión de datos FTP no se estableció. Prueba a desactivar el modo pasivo en este servidor.',
    activeDataFailed:
      'La conexión de datos FTP no se estableció. Prueba a activar el modo pasivo en este servidor.',
    transferIncomplete: 'La conexión falló antes de que llegara todo %{name}. Inténtalo de nuevo.',
    accountFull:
      'La cuenta no tiene espacio, así que %{name} no se guardó. Libera espacio primero.',
    permissionDenied: 'El servidor deniega el acceso a %{name}. Revisa sus permisos.',
    folderNotEmpty: 'La carpeta no está vacía',
    notAFile: '%{name} es una carpeta.',
    notAFolder: '%{name} no es una carpeta.',
    cannotReplace: '%{name} ya existe y no se puede reemplazar con esto. Elige otro nombre.',
    intoItself: '%{name} no puede ir dentro de sí mismo.',
    folderIsLink: '%{name} es un enlace a otra carpeta. Ve a esa carpeta directamente.',
    linkUnresolved:
      '%{name} es un enlace y no se sabe adónde lleva. Abre el archivo al que apunta.',
    fileTooLarge: '%{name} supera %{limit}. Descárgalo.',
    notUtf8: '%{name} no es texto UTF-8. Guardarlo aquí lo dañaría, así que es de solo lectura.',
    notTried: 'La tarea se detuvo antes de llegar a este elemento.',
    homeNotEmptied: 'La carpeta de inicio contiene toda la cuenta, así que no se puede vaciar.',
    binaryFile: '%{name} no es un archivo de texto. Descárgalo.',
    tokenDownloadLimit:
      '%{name} es demasiado grande para leerlo con un token de API. Añade una contraseña FTP o entra con la contraseña de la cuenta.',
    tailNeedsFtp: 'Para leer solo el final de un archivo tan grande como %{name} hace falta FTP.',
    originalSetAside:
      'La conexión falló mientras se reemplazaba %{name}. Inténtalo de nuevo ahora. Si después falta, cambia el nombre de %{aside} en la misma carpeta para recuperarlo.',
    nameUnsafe:
      'Con esta conexión el servidor podría confundir el nombre «%{name}» con otro, así que no se hizo nada.',
    nameInvalid: 'Un nombre no puede llevar una barra ni ser solo uno o dos puntos.',
    nameTooLong: 'Este nombre es demasiado largo.',
    outsideHome: 'Esta ruta sale de la carpeta de inicio de la cuenta.',
    nestedTooDeep: '%{name} está a más de %{count} carpetas de profundidad.',
    modeInvalid: 'Escribe tres dígitos del 0 al 7, como 644.',
    modeNotApplied: 'El servidor dejó %{name} en %{actual} en lugar de %{wanted}.',
  },
});
