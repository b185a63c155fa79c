export { NoteScreen as default } from '@/screens/care/note-screen';
