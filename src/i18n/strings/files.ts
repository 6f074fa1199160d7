import { defineStrings } from '../defineStrings';

export const files = defineStrings({
  en: {
    home: 'Home',
    picker: {
      browse: 'Browse',
      choose: 'Choose this folder',
      emptyTitle: 'No folders inside',
      emptyMessage: 'Choose this one, or go back up.',
    },
    replace: {
      title: 'Replace %{name}?',
      message: 'A file with this name is already there. Replacing it cannot be undone.',
      confirm: 'Replace',
    },
  },
  es: {
    home: 'Inicio',
    picker: {
      browse: 'Examinar',
      choose: 'Elegir esta carpeta',
      emptyTitle: 'No hay carpetas dentro',
      emptyMessage: 'Elige esta o vuelve a una anterior.',
    },
    replace: {
      title: '¿Reemplazar %{name}?',
      message: 'Ya hay un archivo con este nombre. Reemplazarlo no se puede deshacer.',
      confirm: 'Reemplazar',
    },
  },
});
