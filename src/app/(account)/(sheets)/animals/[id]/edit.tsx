export { EditAnimalScreen as default } from '@/screens/animal-form/animal-form-screen';
