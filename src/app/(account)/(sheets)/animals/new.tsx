export { NewAnimalScreen as default } from '@/screens/animal-form/animal-form-screen';
