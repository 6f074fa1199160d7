import { defineStrings } from '../defineStrings';

export const panelFailures = defineStrings({
  en: {
    signInRefused:
      'The server did not accept this login. Check the username and the password or token.',
    refused: 'The server refused this.',
    outcomeUnknown:
      'The server’s answer never arrived, so the change may still finish. Check before trying again.',
    replyNotUnderstood: 'The server’s reply was not understood.',
    alreadyExists: '%{name} already exists.',
    notFound: '%{name} is no longer there.',
    changedMeanwhile: '%{name} was changed on the server in the meantime. Nothing was saved.',
    botFilter:
      'A bot filter on %{host} blocked the app. Ask your provider to allow your IP address, or try another network.',
    notPanel:
      '%{host} answered on port %{port} with a web page, not the control panel. Use the server name from your provider’s welcome email, usually with port 2083.',
    whmPort:
      'Port %{port} is for WHM, the server administrator’s panel. Change the panel port to 2083.',
    webmailPort: 'Port %{port} is for webmail. Change the panel port to 2083.',
    redirected:
      '%{host} points to another address, and your login was not sent on. Open the panel in a browser and use the server name shown there.',
    serverError:
      '%{host} has a problem of its own (error %{status}). Try again later, or tell your provider.',
    tooManyRequests: '%{host} is limiting requests. Wait a minute and try again.',
    needsPassword:
      'An API token cannot do this. Edit the server and sign in with the account password.',
    downloadRefused:
      'The panel did not hand over the file. Use FTP, or sign in again with your two-factor code if you have one.',
    nameNotUploadable:
      'The panel cannot take %{name}: the name has a quotation mark, backslash or line break. Rename it, or use FTP.',
    weakPassword:
      'The server wants a stronger password. Make it longer, with capitals, digits and symbols.',
    currentPasswordWrong: 'That is not the current password.',
    passwordUncertain:
      'The server’s answer never arrived, so either password may now be right. Try the new one first.',
    passwordNotStored:
      'The password was changed, but could not be saved on this phone. Edit the server and enter the new one.',
    notApplied:
      'The server accepted the change, but its list does not show it. Check before trying again.',
    backupRunning: '%{name} is still being written. Wait until it finishes.',
    cnameClash:
      'A CNAME must be the only record of its name, and %{name} already has one of type %{type}.',
    recordNotText:
      'This record holds bytes that are not text, so it cannot be edited here without damage.',
    passwordPartlyChanged:
      'The old password still works from these hosts, where the server could not change it:',
  },
  es: {
    signInRefused:
      'El servidor no aceptó estas credenciales. Revisa el usuario y la contraseña o el token.',
    refused: 'El servidor lo rechazó.',
    outcomeUnknown:
      'La respuesta del servidor no llegó, así que el cambio aún podría completarse. Compruébalo antes de repetirlo.',
    replyNotUnderstood: 'No se entendió la respuesta del servidor.',
    alreadyExists: '%{name} ya existe.',
    notFound: '%{name} ya no existe.',
    changedMeanwhile: '%{name} cambió en el servidor mientras tanto. No se guardó nada.',
    botFilter:
      'Un filtro antibots de %{host} bloqueó la app. Pide a tu proveedor que permita tu dirección IP o prueba otra red.',
    notPanel:
      '%{host} respondió en el puerto %{port} con una página web, no con el panel de control. Usa el nombre de servidor del correo de bienvenida de tu proveedor, normalmente con el puerto 2083.',
    whmPort:
      'El puerto %{port} es de WHM, el panel del administrador del servidor. Cambia el puerto del panel a 2083.',
    webmailPort: 'El puerto %{port} es del correo web. Cambia el puerto del panel a 2083.',
    redirected:
      '%{host} remite a otra dirección y tus credenciales no se reenviaron. Abre el panel en un navegador y usa el nombre de servidor que aparezca.',
    serverError:
      '%{host} tiene un problema interno (error %{status}). Inténtalo más tarde o avisa a tu proveedor.',
    tooManyRequests:
      '%{host} está limitando las solicitudes. Espera un minuto e inténtalo de nuevo.',
    needsPassword:
      'Un token de API no puede hacer esto. Edita el servidor e inicia sesión con la contraseña de la cuenta.',
    downloadRefused:
      'El panel no entregó el archivo. Usa FTP o vuelve a iniciar sesión con tu código de dos factores, si lo tienes.',
    nameNotUploadable:
      'El panel no admite %{name}: el nombre tiene comillas, una barra invertida o un salto de línea. Cámbiale el nombre o usa FTP.',
    weakPassword:
      'El servidor exige una contraseña más segura. Hazla más larga, con mayúsculas, números y símbolos.',
    currentPasswordWrong: 'Esa no es la contraseña actual.',
    passwordUncertain:
      'La respuesta del servidor no llegó, así que cualquiera de las dos contraseñas podría ser la correcta. Prueba primero la nueva.',
    passwordNotStored:
      'La contraseña se cambió, pero no se pudo guardar en este teléfono. Edita el servidor y escribe la nueva.',
    notApplied:
      'El servidor aceptó el cambio, pero su lista no lo muestra. Compruébalo antes de repetirlo.',
    backupRunning: '%{name} aún se está escribiendo. Espera a que termine.',
    cnameClash:
      'Un CNAME debe ser el único registro de su nombre, y %{name} ya tiene uno de tipo %{type}.',
    recordNotText:
      'Este registro contiene bytes que no son texto, así que no se puede editar aquí sin dañarlo.',
    passwordPartlyChanged:
      'La contraseña anterior aún funciona desde estos hosts, donde el servidor no pudo cambiarla:',
  },
});
