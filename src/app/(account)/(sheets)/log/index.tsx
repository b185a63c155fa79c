export { AddRecordScreen as default } from '@/screens/care/add-record-screen';
