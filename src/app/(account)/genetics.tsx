export { CalculatorScreen as default } from '@/screens/genetics/calculator-screen';
