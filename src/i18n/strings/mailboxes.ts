import { defineStrings } from '../defineStrings';

export const mailboxes = defineStrings({
  en: {
    title: 'Mailboxes',
    one: 'Mailbox',
    new: 'New mailbox',
    create: 'Create mailbox',
    delete: 'Delete mailbox',
    search: 'Search %{count} mailboxes',
    views: {
      label: 'Order',
      fullest: 'Fullest first',
      byName: 'A–Z',
    },
    empty: {
      title: 'No mailboxes yet',
      message:
        'A mailbox gives you an address at your own domain, with its own password and storage.',
    },
    name: 'Name',
    nameInvalid: 'Use letters, digits, dots, hyphens and underscores.',
    storage: 'Storage',
    access: 'Access',
    passwordReminder:
      'Update every device that uses this mailbox. One that keeps trying the old password can get your address banned.',
    deleteMessage: 'Its %{size} of mail is deleted with it. This cannot be undone.',
  },
  es: {
    title: 'Buzones',
    one: 'Buzón',
    new: 'Nuevo buzón',
    create: 'Crear buzón',
    delete: 'Eliminar buzón',
    search: 'Buscar en %{count} buzones',
    views: {
      label: 'Orden',
      fullest: 'Más llenos',
      byName: 'A–Z',
    },
    empty: {
      title: 'Aún no hay buzones',
      message: 'Un buzón te da una dirección en tu propio dominio, con su contraseña y su espacio.',
    },
    name: 'Nombre',
    nameInvalid: 'Usa letras, dígitos, puntos, guiones y guiones bajos.',
    storage: 'Almacenamiento',
    access: 'Acceso',
    passwordReminder:
      'Actualiza todos los dispositivos que usan este buzón. Si alguno insiste con la contraseña anterior, pueden bloquear tu dirección.',
    deleteMessage: 'Sus %{size} de correo se eliminan con él. No se puede deshacer.',
  },
});
