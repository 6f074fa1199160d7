import { defineStrings } from '../defineStrings';

export const mysql = defineStrings({
  en: {
    name: 'Name',
    nameInvalid: 'Use only letters without accents, digits, _ and -.',
    openAdmin: 'Open phpMyAdmin',
    databases: {
      title: 'Databases',
      one: 'Database',
      new: 'New database',
      create: 'Create database',
      next: 'Next, you will give it a user.',
      noUsers: 'no users',
      needsUser: 'A site needs a user to reach this database.',
      addUser: 'Add a user',
      delete: 'Delete database',
      deleteMessage:
        'All its tables (%{size}) are erased for good. Sites that use it stop working.',
      empty: {
        title: 'No databases yet',
        message: 'Blogs, shops and other site software keep their content in one.',
      },
    },
    users: {
      title: 'Users',
      one: 'Database user',
      new: 'New user',
      create: 'Create user',
      noDatabases: 'No databases',
      needsDatabase: 'This user cannot reach any database yet.',
      join: 'Add to a database',
      noneToJoin: 'There is no other database. Create one first.',
      passwordHint: 'Copy it for your site’s settings. It cannot be shown later.',
      passwordReminder:
        'Sites with this user stop working until their settings, such as wp-config.php, have the new password.',
      delete: 'Delete user',
      deleteMessage: 'Sites that sign in with it stop working. Its databases are kept.',
      empty: { title: 'No users yet', message: 'A site signs in to its database as a user.' },
    },
    privileges: {
      title: 'Privileges',
      change: 'Change privileges',
      about: 'What %{user} may do in %{database}.',
      howToRevoke: 'Untick everything to revoke its access.',
      all: 'All privileges',
      allDetail: 'What most site software asks for',
      groups: { data: 'Data', tables: 'Tables', programs: 'Views and routines', unlisted: 'Other' },
      none: 'Tick at least one privilege.',
      saved: 'Privileges saved',
      revoke: 'Revoke access',
      revokeTitle: 'Revoke access for %{user}?',
      revokeMessage: 'Sites that use it can no longer reach %{database}. No data is deleted.',
      revoked: 'Access revoked',
    },
    hosts: {
      title: 'Remote Hosts',
      new: 'Add host',
      label: 'IP address or host name',
      hint: '% stands for any part, as in 192.0.2.%',
      invalid: 'Enter an IP address, a host name, or a range such as 192.0.2.% or 192.0.2.0/24.',
      allow: 'Allow access',
      added: '%{host} can now connect',
      delete: 'Delete %{host}',
      deleteMessage: 'Programs there can no longer connect to your databases.',
      anyone: {
        title: 'Open to the whole internet',
        message: 'Anyone could try to guess your database passwords. Name one address if you can.',
      },
      empty: {
        title: 'No remote hosts',
        message:
          'Add a computer here to let it connect to your databases. Your own sites need none.',
      },
    },
  },
  es: {
    name: 'Nombre',
    nameInvalid: 'Usa solo letras sin acentos, números, _ y -.',
    openAdmin: 'Abrir phpMyAdmin',
    databases: {
      title: 'Bases de datos',
      one: 'Base de datos',
      new: 'Nueva base de datos',
      create: 'Crear base de datos',
      next: 'Después le asignarás un usuario.',
      noUsers: 'sin usuarios',
      needsUser: 'Un sitio necesita un usuario para acceder a esta base de datos.',
      addUser: 'Añadir un usuario',
      delete: 'Eliminar base de datos',
      deleteMessage:
        'Todas sus tablas (%{size}) se borran para siempre. Los sitios que la usan dejarán de funcionar.',
      empty: {
        title: 'Aún no hay bases de datos',
        message: 'Los blogs, las tiendas y otros programas web guardan su contenido en una.',
      },
    },
    users: {
      title: 'Usuarios',
      one: 'Usuario de MySQL',
      new: 'Nuevo usuario',
      create: 'Crear usuario',
      noDatabases: 'Sin bases de datos',
      needsDatabase: 'Este usuario aún no tiene acceso a ninguna base de datos.',
      join: 'Añadir a una base de datos',
      noneToJoin: 'No hay otra base de datos. Crea una primero.',
      passwordHint: 'Cópiala para configurar tu sitio. Después no se podrá ver.',
      passwordReminder:
        'Los sitios con este usuario no funcionarán hasta que su configuración, como wp-config.php, tenga la nueva contraseña.',
      delete: 'Eliminar usuario',
      deleteMessage:
        'Los sitios que lo usan dejarán de funcionar. Sus bases de datos se conservan.',
      empty: {
        title: 'Aún no hay usuarios',
        message: 'Un sitio entra en su base de datos con un usuario.',
      },
    },
    privileges: {
      title: 'Privilegios',
      change: 'Cambiar privilegios',
      about: 'Lo que %{user} puede hacer en %{database}.',
      howToRevoke: 'Desmarca todo para revocar su acceso.',
      all: 'Todos los privilegios',
      allDetail: 'Lo que piden casi todos los programas web',
      groups: { data: 'Datos', tables: 'Tablas', programs: 'Vistas y rutinas', unlisted: 'Otros' },
      none: 'Marca al menos un privilegio.',
      saved: 'Privilegios guardados',
      revoke: 'Revocar acceso',
      revokeTitle: '¿Revocar el acceso de %{user}?',
      revokeMessage:
        'Los sitios que lo usan ya no podrán acceder a %{database}. No se borra ningún dato.',
      revoked: 'Acceso revocado',
    },
    hosts: {
      title: 'Hosts remotos',
      new: 'Añadir host',
      label: 'Dirección IP o nombre de host',
      hint: '% sustituye cualquier parte, como en 192.0.2.%',
      invalid:
        'Escribe una dirección IP, un nombre de host o un rango como 192.0.2.% o 192.0.2.0/24.',
      allow: 'Permitir acceso',
      added: '%{host} ya puede conectarse',
      delete: 'Eliminar %{host}',
      deleteMessage: 'Los programas de ese equipo ya no podrán conectarse a tus bases de datos.',
      anyone: {
        title: 'Abierto a todo internet',
        message:
          'Cualquiera podría intentar adivinar las contraseñas de tus bases de datos. Indica una sola dirección si puedes.',
      },
      empty: {
        title: 'No hay hosts remotos',
        message:
          'Añade un equipo para que pueda conectarse a tus bases de datos. Tus propios sitios no lo necesitan.',
      },
    },
  },
});
