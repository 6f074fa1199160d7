import { defineStrings } from '../defineStrings';

export const stats = defineStrings({
  en: {
    requests: { one: '1 request', other: '%{count} requests' },
    fromAddresses: { one: 'from 1 address', other: 'from %{count} addresses' },
    visitors: {
      title: 'Latest visitors',
      detail: 'Requests, top addresses and pages',
      search: 'Search addresses and pages',
      views: { label: 'Show', latest: 'Latest', addresses: 'Top addresses', pages: 'Top pages' },
      time: 'Time',
      request: 'Request',
      status: 'Status',
      referrer: 'Referrer',
      agent: 'Browser or bot',
      latestOf: { one: 'Its only request', other: 'The latest of %{count} requests' },
      latestFor: 'The latest to ask for %{name}',
      block: 'Block this address',
      partial: 'Some visits are missing',
      empty: {
        title: 'No recent visitors',
        message:
          'Each request to this site shows here. The server clears the list about once a day.',
      },
    },
    errors: {
      title: 'Site errors',
      detail: 'Find out why a page fails',
      times: '%{count} times',
      entry: 'Log entry',
      open: 'Open %{name}',
      openAt: 'Open %{name} at line %{line}',
      copy: 'Copy entry',
      server: {
        reading: 'Reading the web server’s log…',
        failed: 'Could not read the web server’s log',
      },
      php: { reading: 'Reading PHP’s error_log…', failed: 'Could not read PHP’s error_log' },
      empty: {
        title: 'No errors logged',
        message: 'The web server’s log and this site’s error_log have nothing to report.',
      },
      unknown: { title: 'Errors may be missing', message: 'Tap a message above to try again.' },
    },
    reports: {
      title: 'Monthly reports',
      awstats: 'Visits, countries and referrers',
      webalizer: 'Traffic by day and hour',
      https: 'Visits over HTTPS',
      http: 'Visits over plain HTTP',
      none: 'No report yet',
      notYet: 'The server makes this report about once a day, after a site’s first visits.',
    },
  },
  es: {
    requests: { one: '1 solicitud', other: '%{count} solicitudes' },
    fromAddresses: { one: 'desde 1 dirección', other: 'desde %{count} direcciones' },
    visitors: {
      title: 'Últimos visitantes',
      detail: 'Solicitudes, direcciones y páginas',
      search: 'Buscar dirección o página',
      views: {
        label: 'Mostrar',
        latest: 'Recientes',
        addresses: 'Direcciones',
        pages: 'Páginas',
      },
      time: 'Hora',
      request: 'Solicitud',
      status: 'Estado',
      referrer: 'Procedencia',
      agent: 'Navegador o bot',
      latestOf: { one: 'Su única solicitud', other: 'La última de %{count} solicitudes' },
      latestFor: 'La última dirección que pidió %{name}',
      block: 'Bloquear esta dirección',
      partial: 'Faltan algunas visitas',
      empty: {
        title: 'No hay visitas recientes',
        message:
          'Aquí aparece cada solicitud a este sitio. El servidor vacía la lista más o menos una vez al día.',
      },
    },
    errors: {
      title: 'Errores del sitio',
      detail: 'Averigua por qué falla una página',
      times: '%{count} veces',
      entry: 'Entrada del registro',
      open: 'Abrir %{name}',
      openAt: 'Abrir %{name}, línea %{line}',
      copy: 'Copiar entrada',
      server: {
        reading: 'Leyendo el registro del servidor web…',
        failed: 'No se pudo leer el registro del servidor web',
      },
      php: {
        reading: 'Leyendo el error_log de PHP…',
        failed: 'No se pudo leer el error_log de PHP',
      },
      empty: {
        title: 'No hay errores registrados',
        message: 'No hay nada en el registro del servidor web ni en el error_log de este sitio.',
      },
      unknown: {
        title: 'Puede haber errores sin mostrar',
        message: 'Toca un aviso de arriba para reintentarlo.',
      },
    },
    reports: {
      title: 'Informes mensuales',
      awstats: 'Visitas, países y procedencia',
      webalizer: 'Tráfico por día y hora',
      https: 'Visitas por HTTPS',
      http: 'Visitas por HTTP sin cifrar',
      none: 'Aún no hay informe',
      notYet: 'El servidor crea este informe una vez al día, tras las primeras visitas al sitio.',
    },
  },
});
