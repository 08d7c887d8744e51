import type { Locale } from '@deskfolk/contract';

const en = {
  download: 'Download',
  damaged: 'This file is damaged, so it cannot be shown. Ask for a new copy.',
  locked: 'This file is protected by a password. Download it to open it in another app.',
  too_large: 'This file is too large to show here. Download it to open it in another app.',
  unsupported: 'There is no preview for this kind of file. Download it to open it in another app.',
  empty: 'This file has no text to show.',
  truncated: 'This file is long, so only part of it is shown. Download it to see everything.',
  unavailableTitle: 'File unavailable',
  expired: 'This link has expired. Open the file again in Deskfolk.',
  forbidden: 'This file was deleted, or you no longer have access to it.',
};

const es: typeof en = {
  download: 'Descargar',
  damaged: 'Este archivo está dañado y no se puede mostrar. Pide una copia nueva.',
  locked: 'Este archivo está protegido con contraseña. Descárgalo para abrirlo en otra aplicación.',
  too_large:
    'Este archivo es demasiado grande para mostrarlo aquí. Descárgalo para abrirlo en otra aplicación.',
  unsupported:
    'No hay vista previa para este tipo de archivo. Descárgalo para abrirlo en otra aplicación.',
  empty: 'Este archivo no tiene texto que mostrar.',
  truncated: 'Este archivo es largo y solo se muestra una parte. Descárgalo para verlo entero.',
  unavailableTitle: 'Archivo no disponible',
  expired: 'Este enlace ha caducado. Vuelve a abrir el archivo en Deskfolk.',
  forbidden: 'Este archivo se ha eliminado o ya no tienes acceso a él.',
};

export const PREVIEW_TEXTS: Record<Locale, typeof en> = { en, es };
