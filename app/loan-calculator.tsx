export { LoanCalculator as default } from '@/components/calculators/LoanCalculator';
