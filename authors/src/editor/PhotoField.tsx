import { ImagePlus, X } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { photoPicker } from '@/lib/photos/picker.web';
import { reduceAndKeep } from '@/lib/photos/reduce';
import { Problem } from '../components/Field';
import { Photo } from '../components/Photo';
import type { Form } from './form';

interface PhotoFieldProps {
  label: string;
  pictures: string[];
  most: number;
  links: Form['links'];
  problem?: string;
  onChange: (edit: (pictures: string[]) => string[]) => void;
}

export function PhotoField({
  label,
  pictures,
  most,
  links,
  problem,
  onChange,
}: PhotoFieldProps): ReactElement {
  const [remarks, setRemarks] = useState<string[]>([]);
  const room = most - pictures.length;

  async function pick(): Promise<void> {
    const originals = (await photoPicker.open('library', room)) ?? [];
    setRemarks(
      originals.length > room
        ? [`There is room for ${most} photos, so the rest were left out.`]
        : [],
    );
    for (const original of originals.slice(0, room)) {
      await reduceAndKeep(original).then(
        ({ name, note }) => {
          onChange((others) => [...others, name].slice(0, most));
          if (note) setRemarks((others) => [...others, note]);
        },
        ({ message }: Error) => setRemarks((others) => [...others, message]),
      );
    }
  }

  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <div className={most === 1 ? 'tray single' : 'tray'}>
        {pictures.map((picture, index) => (
          <div key={index} className="tile">
            <Photo picture={picture} links={links} alt={`Photo ${index + 1}`} />
            <button
              className="icon"
              aria-label={`Remove photo ${index + 1}`}
              onClick={() => onChange((all) => all.filter((other) => other !== picture))}
            >
              <X />
            </button>
          </div>
        ))}
        {room > 0 && (
          <button
            className={pictures.length > 0 || most === 1 ? 'tile' : 'lone'}
            onClick={() => void pick()}
          >
            <ImagePlus /> {most === 1 ? 'Choose a photo' : 'Add photos'}
          </button>
        )}
      </div>
      <Problem>{remarks.join(' ') || problem}</Problem>
    </fieldset>
  );
}
